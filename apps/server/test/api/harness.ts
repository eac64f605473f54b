import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import { startApi } from '../../src/api/startApi';
import { connect } from '../../src/database/connect';
import { readSettings } from '../../src/settings';
import { createTestDatabase } from '../testDatabase';

const cleanUps = [];

/** Runs after the current test, the latest first. */
export const afterThisTest = (cleanUp) => cleanUps.unshift(cleanUp);

/** A database for the whole file, emptied after each test. What the server logs is in `log`. */
export function setUpDatabase() {
  const database = { log: [] };
  beforeAll(async () => Object.assign(database, await createTestDatabase()));
  beforeEach(() => {
    database.log = [];
    const spy = jest.spyOn(console, 'error').mockImplementation((line) => database.log.push(line));
    afterThisTest(() => spy.mockRestore());
  });
  afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0)) await cleanUp();
    await database.db.execute(
      sql`delete from draws; delete from retailers; delete from push_subscriptions`,
    );
  });
  afterAll(() => database.drop());
  return database;
}

export async function connectForTest(url) {
  const db = await connect(url);
  afterThisTest(() => db.$client.end());
  return db;
}

/** An API instance with its own connections, which lasts for the current test. */
export async function startTestApi({ url }, environment = {}) {
  const settings = readSettings({ DATABASE_URL: url, PORT: '0', ...environment });
  const db = await connectForTest(url);
  const api = await startApi({ settings, db });
  afterThisTest(api.close);
  return { ...api, pool: db.$client };
}

export async function call(api, path, { method = 'GET', id, json, headers, body } = {}) {
  const response = await fetch(api.url + path, {
    method,
    body: json ? JSON.stringify(json) : body,
    headers: {
      ...(id && { authorization: `Bearer ${id}` }),
      ...(json && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: text ? JSON.parse(text) : undefined,
    next: response.headers.get('link')?.match(/^<(\/.+)>; rel="next"$/)[1],
  };
}

/** Retries until the expectations inside hold. */
export async function eventually(expectations) {
  for (let attemptsLeft = 1500; ; attemptsLeft--) {
    try {
      return await expectations();
    } catch (error) {
      if (attemptsLeft === 0) throw error;
      await sleep(20);
    }
  }
}

/** Sets the date alone; timers keep running. */
export function setDate(now) {
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [
    `set${kind}`,
    `clear${kind}`,
  ]);
  const doNotFake = [...timers, 'nextTick', 'queueMicrotask', 'hrtime', 'performance'];
  jest.useFakeTimers({ now: new Date(now), doNotFake });
  afterThisTest(() => jest.useRealTimers());
}
