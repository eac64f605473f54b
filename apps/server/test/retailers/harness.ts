import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';

import { runRetailerJob } from '../../src/retailers/runRetailerJob';
import { retailers } from '../../src/retailers/tables';
import { readSettings } from '../../src/settings';
import { createTestDatabase } from '../testDatabase';

/** An empty retailers table for each test, a scratch folder, and sites on loopback. */
export function setUpRetailerJob() {
  let database;
  const folder = mkdtempSync(join(tmpdir(), 'sorte-perto-test-'));
  const sites = [];

  beforeAll(async () => (database = await createTestDatabase()));
  beforeEach(() => database.db.delete(retailers).execute());
  afterAll(async () => {
    for (const site of sites) site.close().closeAllConnections();
    rmSync(folder, { recursive: true });
    await database.drop();
  });

  return {
    database: () => database,
    stored: () => database.db.select().from(retailers).orderBy(retailers.name),

    save(name, content) {
      const path = join(folder, name);
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, content);
      return path;
    },

    /** `answer` takes a request's method, URL and body, and gives a reply's body or status. */
    async serve(answer) {
      const site = createServer(async (request, response) => {
        const reply = answer({
          method: request.method,
          url: request.url,
          body: await text(request),
        });
        if (typeof reply === 'number') response.writeHead(reply).end();
        else response.end(reply);
      });
      sites.push(site);
      await once(site.listen(0, '127.0.0.1'), 'listening');
      return `http://127.0.0.1:${site.address().port}`;
    },

    run(source, options = {}, environment = {}) {
      const given = { DATABASE_URL: database.url, RETAILERS_SOURCE: source, ...environment };
      return runRetailerJob({ db: database.db, settings: readSettings(given) }, options);
    },
  };
}
