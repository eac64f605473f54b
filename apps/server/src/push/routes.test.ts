import { call, setDate, setUpDatabase, startTestApi } from '../../test/api/harness';
import { announce, putDraw } from '../../test/api/records';
import { acknowledge, collect, retag, subscribe, unsubscribe } from '../../test/api/subscriber';

import { createCollector } from './createCollector';
import { deleteUnseenSubscriptions } from './deleteUnseenSubscriptions';
import { subscriptionKey } from './subscriptionKey';
import { pushSubscriptions } from './tables';

const database = setUpDatabase();
let api;
beforeEach(async () => (api = await startTestApi(database)));

const gamesOf = (messages) => messages.map(({ draw }) => draw.game);
const gamesWaiting = async (id) => gamesOf((await collect(api, id)).body);

async function announceAll(...games) {
  for (const game of games) await announce(database.db, game);
}

test('only a hash of the id is stored, with the tags and the day', async () => {
  setDate('2026-10-16T12:00:00Z');
  const { status, body } = await call(api, '/push/subscriptions', {
    method: 'POST',
    json: { tags: ['joker', 'joker'], name: 'Maria' },
  });

  expect(status).toBe(201);
  expect(body.id).toMatch(/^[\w-]{43}$/);
  expect(await database.db.select().from(pushSubscriptions)).toEqual([
    {
      key: expect.not.stringContaining(body.id),
      tags: { joker: 0 },
      acknowledgedUpTo: 0,
      lastSeenOn: '2026-10-16',
    },
  ]);
});

test('messages of its tags wait, oldest first, until they are acknowledged', async () => {
  await announceAll('totoloto');
  const id = await subscribe(api, ['totoloto', 'euromillions']);
  const neighbour = await subscribe(api, ['totoloto']);
  await announceAll('totoloto', 'joker', 'euromillions');

  const [first, second] = (await collect(api, id)).body;
  expect(await gamesWaiting(id)).toEqual(['totoloto', 'euromillions']);

  expect((await acknowledge(api, id, first.id)).status).toBe(204);
  expect(await gamesWaiting(id)).toEqual(['euromillions']);

  await acknowledge(api, id, second.id);
  await acknowledge(api, id, first.id);
  expect(await gamesWaiting(id)).toEqual([]);
  expect(await gamesWaiting(neighbour)).toEqual(['totoloto']);
});

test('acknowledging far ahead does not swallow later draws', async () => {
  const id = await subscribe(api, ['totoloto']);

  expect((await acknowledge(api, id, Number.MAX_SAFE_INTEGER)).status).toBe(204);
  await announceAll('totoloto');

  expect(await gamesWaiting(id)).toEqual(['totoloto']);
});

test('a message holds the draw as it stands now', async () => {
  const id = await subscribe(api, ['euromillions']);
  const draw = await announce(database.db, 'euromillions');
  const numbers = ['04', '11', '23', '37', '46'];
  await putDraw(database.db, { id: draw.id, numbers });

  expect((await collect(api, id)).body).toMatchObject([{ draw: { id: draw.id, numbers } }]);
});

test('retagging keeps what waits for tags that stay, and brings nothing old for new ones', async () => {
  const id = await subscribe(api, ['totoloto', 'joker']);
  await announceAll('totoloto', 'joker', 'milhao');

  expect((await retag(api, id, ['totoloto', 'milhao'])).status).toBe(204);
  expect(await gamesWaiting(id)).toEqual(['totoloto']);

  await retag(api, id, ['totoloto', 'milhao', 'joker']);
  await announceAll('milhao');
  expect(await gamesWaiting(id)).toEqual(['totoloto', 'milhao']);

  await retag(api, id, []);
  expect(await gamesWaiting(id)).toEqual([]);
});

test('a deleted subscription is unknown, except to deleting', async () => {
  const id = await subscribe(api, ['totoloto']);

  const replies = [
    await unsubscribe(api, id),
    await collect(api, id),
    await retag(api, id, []),
    await acknowledge(api, id, 1),
    await unsubscribe(api, id),
  ];

  expect(replies.map(({ status }) => status)).toEqual([204, 404, 404, 404, 204]);
  expect(await database.db.$count(pushSubscriptions)).toBe(0);
});

test('subscribers who collect together each get their own messages', async () => {
  const early = await subscribe(api, ['totoloto', 'joker']);
  await announceAll('totoloto');
  const late = await subscribe(api, ['totoloto', 'joker']);
  const other = await subscribe(api, ['milhao']);
  await announceAll('joker');

  const keys = [early, late, 'unknown', other, early].map(subscriptionKey);
  const collected = await Promise.all(keys.map(createCollector(database.db)));

  expect(collected.map((body) => body && gamesOf(JSON.parse(body.plain)).join())).toEqual([
    'totoloto,joker',
    'joker',
    null,
    '',
    'totoloto,joker',
  ]);
});

test('bad bodies, tags, ids and cursors are refused', async () => {
  const id = await subscribe(api, []);
  const asJson = { 'content-type': 'application/json' };
  const post = (request) => call(api, '/push/subscriptions', { method: 'POST', ...request });

  const refused = await Promise.all([
    post({}),
    post({ json: { tags: 'totoloto' } }),
    post({ json: { tags: ['placard'] } }),
    post({ json: { tags: ['joker\0'] } }),
    post({ json: { tags: Array(6).fill('joker') } }),
    post({ headers: asJson, body: '{"tags":' }),
    retag(api, id, [null]),
    collect(api, undefined),
    call(api, '/push/messages', { headers: { authorization: id } }),
    ...['', '0', '1.5', 'all', '1e99'].map((upTo) => acknowledge(api, id, upTo)),
  ]);

  expect(refused.map(({ status }) => status)).toEqual(refused.map(() => 400));
  expect((await post({ json: { tags: [], padding: 'x'.repeat(2000) } })).status).toBe(413);
  expect(await database.db.$count(pushSubscriptions)).toBe(1);
});

test('subscribing has a tenth of the rate limit', async () => {
  const limited = await startTestApi(database, { RATE_LIMIT_PER_MINUTE: '10' });
  const id = await subscribe(limited, []);

  const second = await call(limited, '/push/subscriptions', { method: 'POST', json: { tags: [] } });

  expect(second.status).toBe(429);
  expect((await collect(limited, id)).status).toBe(200);
});

test('a subscription unseen for a year is deleted, and any call counts as being seen', async () => {
  setDate('2025-01-10T12:00:00Z');
  const [silent, ...active] = await Promise.all([1, 2, 3, 4].map(() => subscribe(api, [])));
  setDate('2025-01-11T12:00:00Z');
  await collect(api, active[0]);
  await retag(api, active[1], ['joker']);
  await acknowledge(api, active[2], 1);

  expect(await deleteUnseenSubscriptions(database.db, new Date('2026-01-10T12:00:00Z'))).toBe(0);
  expect(await deleteUnseenSubscriptions(database.db, new Date('2026-01-11T12:00:00Z'))).toBe(1);
  expect((await collect(api, silent)).status).toBe(404);
});
