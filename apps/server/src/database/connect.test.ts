import { startFaultyLink } from '../../test/api/faultyLink';
import { connectForTest, setUpDatabase } from '../../test/api/harness';

import { readDatasetId } from './dataset';
import { endStalledConnections } from './endStalledConnections';

const database = setUpDatabase();

test.each(['cut', 'silence'])(
  'a %s at the start of a transaction costs no connection',
  async (fault) => {
    const link = await startFaultyLink(database);
    const db = await connectForTest(link.url);
    endStalledConnections(db, 50);

    link[fault]();
    await expect(db.transaction(readDatasetId)).rejects.toThrow('begin');

    expect(db.$client.totalCount).toBe(0);
  },
);

test('a transaction that throws writes nothing', async () => {
  const before = await readDatasetId(database.db);

  const writing = database.db.transaction(async (tx) => {
    await tx.execute('update dataset set id = gen_random_uuid()');
    throw new Error('halfway');
  });

  await expect(writing).rejects.toThrow('halfway');
  expect(await readDatasetId(database.db)).toBe(before);
});
