import { startFaultyLink } from '../../test/api/faultyLink';
import { afterThisTest, eventually, setUpDatabase } from '../../test/api/harness';

import { listenForNotices } from './listenForNotices';
import { sendNotice } from './notice';

const database = setUpDatabase();

const notify = (subject) => database.db.transaction((tx) => sendNotice(tx, { subject }));

async function listen(url, answerMs = 30_000) {
  const events = [];
  const observer = {
    onListening: () => events.push('listening'),
    onNotice: ({ subject }) => events.push(subject),
    onLost: () => events.push('lost'),
  };
  const listener = await listenForNotices(url, observer, {
    heartbeatMs: 10,
    answerMs,
    retryMs: 10,
  });
  afterThisTest(listener.close);
  return events;
}

test('it keeps trying through an outage, and logs it once', async () => {
  const link = await startFaultyLink(database);
  const events = await listen(link.url);

  link.goDown();
  await eventually(() => expect(events.slice(0, 3)).toEqual(['listening', 'lost', 'lost']));
  link.comeBack();
  await eventually(() => expect(events.at(-1)).toBe('listening'));
  await notify('retailers');

  await eventually(() => expect(events.at(-1)).toBe('retailers'));
  expect(database.log).toEqual([
    expect.stringContaining('Cannot listen to the database'),
    'Listening to the database again.',
  ]);
});

test('a connection that dies in silence is noticed and replaced', async () => {
  const link = await startFaultyLink(database);
  const events = await listen(link.url, 1000);

  link.silence();

  await eventually(() => expect(events.slice(-2)).toEqual(['lost', 'listening']));
});

test('a notice from a newer release counts as missed', async () => {
  const events = await listen(database.url);

  await notify('something new');

  await eventually(() => expect(events).toEqual(['listening', 'lost', 'listening']));
});
