import { PageCache } from './PageCache';

const page = (name, plain = Buffer.from(name)) => ({ name, body: { plain, gzipped: plain } });
const nameAt = async (key, fresh) => (await cache.get(key, async () => page(fresh))).name;

function startSlowRead(key) {
  let finish;
  const slowPage = new Promise((resolve) => (finish = resolve));
  const reading = cache.get(key, () => slowPage);
  return async (name) => {
    finish(page(name));
    return (await reading).name;
  };
}

let cache;
beforeEach(() => {
  cache = new PageCache();
  cache.renew();
});

test('a read that raced a change is neither shared nor kept', async () => {
  const finishRead = startSlowRead('key');
  cache.renew();

  expect(await nameAt('key', 'new')).toBe('new');
  expect(await finishRead('old')).toBe('old');
  expect(await nameAt('key', 'unread')).toBe('new');
});

test('a suspended cache serves and keeps nothing', async () => {
  await nameAt('key', 'first');
  cache.suspend();

  expect([await nameAt('key', 'second'), await nameAt('key', 'third')]).toEqual([
    'second',
    'third',
  ]);
});

test('a failed read is tried again', async () => {
  await expect(cache.get('key', () => Promise.reject(new Error('cut')))).rejects.toThrow('cut');
  expect(await nameAt('key', 'again')).toBe('again');
});

test('many different queries push out the oldest, and fail no read under way', async () => {
  await nameAt('oldest', 'first');
  const finishRead = startSlowRead('slow');
  for (let since = 0; since < 2000; since++) await nameAt(String(since), 'small');

  expect(await finishRead('late')).toBe('late');
  expect(await nameAt('oldest', 'read again')).toBe('read again');
});

test('large pages push out the oldest, and one too large to keep is still served', async () => {
  const megabytes = (count) => async () => page('large', Buffer.allocUnsafe(count * 2 ** 20));
  await nameAt('oldest', 'first');
  for (const key of 'abcd') await cache.get(key, megabytes(10));

  expect(await nameAt('oldest', 'read again')).toBe('read again');
  expect((await cache.get('huge', megabytes(40))).name).toBe('large');
  expect(await nameAt('huge', 'read again')).toBe('read again');
});
