import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import { EXPO_CLI, expoOptions } from '../expoCli';

/** The export paints in a second, where the dev server takes half a minute. */
export function exportApp(): void {
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], expoOptions());
}

export async function serveExportedApp(): Promise<{ url: string; close: () => void }> {
  const files = sirv(join(__dirname, '../app/dist'), { single: true });
  const server = createServer(files).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
