import committed from '../../openapi.json';
import { call, setUpDatabase, startTestApi } from '../../test/api/harness';

const database = setUpDatabase();

test('openapi.json is current (else: npm run generate-openapi -w apps/server)', async () => {
  const { body } = await call(await startTestApi(database), '/openapi.json');

  expect(body).toEqual(committed);
  expect(Object.keys(body.paths)).toEqual(expect.arrayContaining(['/sync/draws', '/health']));
});
