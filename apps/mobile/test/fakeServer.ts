import { once } from 'node:events';
import { createServer } from 'node:http';

const FAULTS = {
  timeout: () => {},
  500: (response) => response.writeHead(500).end(),
  429: (response) => response.writeHead(429, { 'retry-after': '1' }).end(),
  hotelWifi: (response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Log in'),
  cutQuietly: (response, { headers, body }) =>
    response.writeHead(200, headers).end(body.slice(0, -1)),
  cutConnection(response, { headers, body }) {
    response.writeHead(200, headers).write(body.slice(0, -1), () => response.destroy());
  },
};
export const FAULT_NAMES = Object.keys(FAULTS);

/** Answers with the same arrays whatever is asked. */
export const fixedArrays =
  ({ draws = [], retailers = [] }) =>
  (url) => ({
    headers: { 'x-dataset-id': 'fixed', 'x-total-count': retailers.length },
    body: JSON.stringify(
      url.startsWith('/sync/draws') ? draws : { retailers, districts: [], municipalities: [] },
    ),
  });

/** Answers with what the real API at `apiUrl` gives for pages of two. */
export const relayInPairs = (apiUrl) => async (url) => {
  const reply = await fetch(apiUrl + url.replace(/limit=\d+/, 'limit=2'));
  const headers = [...reply.headers].filter(([name]) =>
    /^(x-dataset-id|x-total-count|link)$/.test(name),
  );
  return { headers: Object.fromEntries(headers), body: await reply.text() };
};

/** Set `fault` to one of FAULT_NAMES; it strikes once `goodReplies` have been given. */
export async function startFakeServer(answer) {
  const fake = { fault: null, goodReplies: 0 };
  const server = createServer(async ({ url }, response) => {
    const fault = fake.goodReplies-- <= 0 && FAULTS[fake.fault];
    const reply = await answer(url);
    if (fault) fault(response, reply);
    else response.writeHead(200, reply.headers).end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(fake, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
