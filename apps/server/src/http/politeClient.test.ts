import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import { createPoliteClient } from './politeClient';

let server;
let requests;

async function serve(answer) {
  requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    answer(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}/page`;
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

const client = (options) => createPoliteClient({ retryDelayMs: 1, ...options });

test('returns the bytes and content type, and says who is asking', async () => {
  const bytes = Buffer.from('Prémio', 'latin1');
  const url = await serve((response) => response.setHeader('Content-Type', 'text/html').end(bytes));
  expect(await client().get(url)).toEqual({ bytes, contentType: 'text/html' });
  expect(requests[0].headers['user-agent']).toMatch(/^SortePerto\//);
});

test.each([[{ a: '1.0', b: 'x&y' }], ['a=1.0&b=x%26y']])('posts %j as a form', async (form) => {
  const url = await serve(async (response, request) => response.end(await text(request)));
  expect(String((await client().post(url, form)).bytes)).toBe('a=1.0&b=x%26y');
  expect(requests[0].headers['content-type']).toMatch('application/x-www-form-urlencoded');
});

test('sends one request at a time, also after a failure', async () => {
  let open = 0;
  let mostOpen = 0;
  const url = await serve(async (response) => {
    mostOpen = Math.max(mostOpen, ++open);
    await pause(10);
    open--;
    response.writeHead(requests.length === 1 ? 404 : 200).end();
  });
  const { get } = client();
  const outcomes = await Promise.allSettled([get(url), get(url), get(url)]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  expect(mostOpen).toBe(1);
});

test('retries a server error, a dropped connection and a reply that breaks off', async () => {
  const answers = [
    (response) => response.writeHead(503).end(),
    (response) => response.destroy(),
    (response) => response.write('wh', () => response.destroy()),
    (response) => response.end('whole'),
  ];
  const url = await serve((response) => answers.shift()(response));
  expect(String((await client().get(url)).bytes)).toBe('whole');
});

test.each([
  [500, 4],
  [429, 4],
  [403, 1],
])('gives up on status %i after %i tries, without quoting the query', async (status, tries) => {
  const url = await serve((response) => response.writeHead(status).end());
  await expect(client().get(`${url}?token=secret`)).rejects.toThrow(
    `${url} answered with status ${status}`,
  );
  expect(requests).toHaveLength(tries);
});

test('the time limit holds against a reply that trickles', async () => {
  const url = await serve((response) => {
    const trickle = setInterval(() => response.write('.'), 10);
    response.on('close', () => clearInterval(trickle));
  });
  await expect(client({ timeoutMs: 200 }).get(url)).rejects.toThrow('longer than 0.2 seconds');
});

test('the size limit counts decompressed bytes', async () => {
  const url = await serve((response) =>
    response.setHeader('Content-Encoding', 'gzip').end(gzipSync(Buffer.alloc(3_000_000))),
  );
  await expect(client().get(url)).rejects.toThrow('more than the limit of 2 MB');
  expect(requests).toHaveLength(1);
});

test('says so when the server keeps hanging up', async () => {
  const url = await serve((response) => response.destroy());
  await expect(client().get(url)).rejects.toThrow(/could not be reached: .*socket hang up/);
});
