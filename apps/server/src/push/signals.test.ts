import { call, eventually, setUpDatabase, startTestApi } from '../../test/api/harness';
import { addShops, announce, putDraw } from '../../test/api/records';
import { openSocket, retag, subscribe, unsubscribe } from '../../test/api/subscriber';

const database = setUpDatabase();

/** A socket's signals arrive in order, so after this one no earlier one is still on its way. */
async function drain(phones) {
  await putDraw(database.db, { game: 'totobola' });
  await eventually(() => phones.forEach(({ changed }) => expect(changed.at(-1)).toBe('totobola')));
}

test('every socket hears of a change, and only subscribers of that game of a message', async () => {
  const api = await startTestApi(database);
  const ids = [await subscribe(api, ['totoloto']), await subscribe(api, ['joker'])];
  const phones = await Promise.all(
    [...ids, undefined, 'unknown\0', { not: 'text' }].map((id) => openSocket(api, id)),
  );

  await addShops(database.db, ['a']);
  await announce(database.db, 'totoloto');
  await eventually(() => expect(phones[0].published).toHaveLength(1));
  await drain(phones);

  for (const { changed } of phones) expect(changed).toEqual(['totoloto', 'totobola']);
  expect(phones.map(({ published }) => published)).toEqual([['totoloto'], [], [], [], []]);
});

test('late prizes make a phone sync fresh pages, without a second alert (R3)', async () => {
  const api = await startTestApi(database);
  const phone = await openSocket(api, await subscribe(api, ['euromillions']));
  const { id } = await announce(database.db, 'euromillions');
  await eventually(() => expect(phone.published).toHaveLength(1));
  await call(api, '/sync/draws');

  const synced = new Promise((resolve) => {
    phone.socket.once('changed', () => resolve(call(api, '/sync/draws')));
  });
  const prizes = [{ tier: '5+2', winners: 1, amount: 32_000_000 }];
  await putDraw(database.db, { id, prizes });

  expect((await synced).body).toMatchObject([{ id, prizes }]);
  await drain([phone]);
  expect(phone.published).toEqual(['euromillions']);
});

test('retagging and deleting through one instance count for sockets on another', async () => {
  const [here, there] = [await startTestApi(database), await startTestApi(database)];
  const ids = await Promise.all([1, 2, 3].map(() => subscribe(here, ['joker'])));
  const phones = await Promise.all(ids.map((id) => openSocket(there, id)));

  await retag(here, ids[1], ['totoloto']);
  await unsubscribe(here, ids[2]);
  await announce(database.db, 'joker');
  await announce(database.db, 'totoloto');

  const expectSignals = () =>
    expect(phones.map(({ published }) => published)).toEqual([['joker'], ['totoloto'], []]);
  await eventually(expectSignals);
  await drain(phones);
  expectSignals();
});
