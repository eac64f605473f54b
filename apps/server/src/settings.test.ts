import { readSettings } from './settings';

const read = (environment) => readSettings({ DATABASE_URL: 'postgres://db', ...environment });

test('empty settings take their defaults', () => {
  expect(read({ PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUST_PROXY: false });
});

test('every wrong setting is named in one line', () => {
  expect(() => readSettings({ PORT: 'eighty' })).toThrow(
    /^Check the settings. DATABASE_URL: is required.*; PORT: must be a port number$/,
  );
});

test('proxies are trusted all together or by address', () => {
  expect(read({ TRUST_PROXY: 'true' }).TRUST_PROXY).toBe(true);
  expect(read({ TRUST_PROXY: 'loopback, 10.0.0.0/8' }).TRUST_PROXY).toEqual([
    'loopback',
    '10.0.0.0/8',
  ]);
});

test.each(['1', 'localhost', '10.0.0.1, proxy'])('TRUST_PROXY=%s is refused', (value) => {
  expect(() => read({ TRUST_PROXY: value })).toThrow(/TRUST_PROXY.*: must be true, false or/);
});
