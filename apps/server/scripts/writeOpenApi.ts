import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';

import { buildApi } from '../src/api/buildApi';
import { SERVER_ROOT } from '../src/serverRoot';
import { readSettings } from '../src/settings';

async function writeOpenApi(): Promise<void> {
  // No request is made, so nothing connects to this address.
  const settings = readSettings({ DATABASE_URL: 'postgres://localhost/unused' });
  const { app } = await buildApi({ settings, db: drizzle(settings.DATABASE_URL) });
  await app.ready();
  writeFileSync(join(SERVER_ROOT, 'openapi.json'), JSON.stringify(app.swagger()));
}

void writeOpenApi();
