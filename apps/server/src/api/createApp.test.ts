import { call, setUpDatabase, startTestApi } from '../../test/api/harness';

const database = setUpDatabase();

test('bad parameters get a plain 400 that names them', async () => {
  const api = await startTestApi(database);
  const time = '2026-01-09T00:00:00Z';
  const badValues = {
    // prettier-ignore
    since: [
      '', 'yesterday', '1700000000', '2026-01-09', '2026-02-31T00:00:00Z', '2026-01-09T25:00:00Z',
      '2026-01-09T00:00:00', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-10:00', `${time}%00`,
      `${time}&since=${time}`, '%ff',
    ],
    limit: ['', '0', '-1', '1.5', 'many', '1e99', 'Infinity', '%00', '1&limit=2'],
    after: ['', 'nonsense', time, `${time}_`, `${time}_a%00b`, '0000-01-01T00:00:00Z_a'],
  };

  for (const [name, values] of Object.entries(badValues)) {
    for (const path of values.flatMap((value) =>
      ['draws', 'retailers'].map((subject) => `/sync/${subject}?${name}=${value}`),
    )) {
      const { status, body } = await call(api, path);
      expect([path, status, body]).toEqual([path, 400, { message: expect.stringContaining(name) }]);
    }
  }
  expect((await call(api, '/sync/%c0')).status).toBe(400);
  expect(database.log).toEqual([]);
});

test('every reply has the security headers and may not be cached', async () => {
  const api = await startTestApi(database);
  const statuses = { '/sync/draws': 200, '/health': 200, '/push/messages': 400, '/nowhere': 404 };

  for (const [path, status] of Object.entries(statuses)) {
    expect(await call(api, path)).toMatchObject({
      status,
      headers: {
        'cache-control': 'no-store',
        'content-type': 'application/json; charset=utf-8',
        'content-security-policy': expect.stringContaining("default-src 'none'"),
        'strict-transport-security': expect.stringContaining('max-age'),
        'x-content-type-options': 'nosniff',
      },
    });
  }
});

test('gzip goes to those who accept it', async () => {
  const api = await startTestApi(database);
  const encodings = { 'br, gzip': 'gzip', identity: undefined, 'gzip;q=0': undefined };

  for (const [accepted, sent] of Object.entries(encodings)) {
    const page = await call(api, '/sync/retailers', { headers: { 'accept-encoding': accepted } });
    expect([accepted, page.headers['content-encoding']]).toEqual([accepted, sent]);
    expect(page.body.municipalities).toHaveLength(308);
  }
});

test('a listed origin may read the sync headers and manage its subscription', async () => {
  const origin = 'http://localhost:8081';
  const api = await startTestApi(database, { CORS_ORIGINS: origin });

  const listed = await call(api, '/sync/draws', { headers: { origin } });
  const other = await call(api, '/sync/draws', { headers: { origin: 'http://localhost:1' } });
  const preflight = await call(api, '/push/subscription', {
    method: 'OPTIONS',
    headers: {
      origin,
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'authorization,content-type',
    },
  });

  expect(listed.headers).toMatchObject({
    'access-control-allow-origin': origin,
    'access-control-expose-headers': 'date, link, retry-after, x-dataset-id, x-total-count',
  });
  expect(other.headers['access-control-allow-origin']).toBeUndefined();
  expect(preflight.headers).toMatchObject({
    'access-control-allow-methods': 'GET, POST, PUT, DELETE',
    'access-control-allow-headers': 'authorization,content-type',
  });
});

test.each([
  ['loopback', 200],
  ['false', 429],
])('with TRUST_PROXY=%s, a second player behind the proxy gets %i', async (trust, status) => {
  const api = await startTestApi(database, { RATE_LIMIT_PER_MINUTE: '2', TRUST_PROXY: trust });
  const from = (address, path) => call(api, path, { headers: { 'x-forwarded-for': address } });
  await from('192.0.2.1', '/sync/draws');
  await from('192.0.2.1', '/nowhere');

  expect(await from('192.0.2.1', '/sync/retailers')).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
  expect((await from('192.0.2.2', '/sync/retailers')).status).toBe(status);
});
