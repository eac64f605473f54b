import { createTestDatabase } from '../../test/testDatabase';
import { districts, municipalities } from '../geography/tables';

import { readDatasetId, startNewDataset } from './dataset';
import { migrate } from './migrate';

let database;
beforeAll(async () => (database = await createTestDatabase()));
afterAll(() => database.drop());

test('migrating again keeps the dataset and its 308 municipalities', async () => {
  const { db } = database;
  const id = await readDatasetId(db);
  await Promise.all([migrate(db), migrate(db)]);
  expect(await readDatasetId(db)).toBe(id);
  expect(await db.$count(municipalities)).toBe(308);
  expect(await db.$count(districts)).toBe(29);
});

test('a new dataset has another id', async () => {
  const before = await readDatasetId(database.db);
  expect(await startNewDataset(database.db)).not.toBe(before);
});
