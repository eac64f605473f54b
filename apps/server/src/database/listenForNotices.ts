import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import { describeError } from '../describeError';

import { NOTICE_CHANNEL, noticeSchema, type Notice } from './notice';

export interface NoticeObserver {
  /** Notices arrive from now on. Any that were sent before are lost. */
  onListening: () => void;
  onNotice: (notice: Notice) => void;
  /** Notices no longer arrive, until the next `onListening`. */
  onLost: () => void;
}

export interface NoticeListener {
  close: () => Promise<void>;
}

/** A connection that a firewall dropped looks like a quiet one, so it is asked for an answer. */
const PACE = { heartbeatMs: 3000, answerMs: 5000, retryMs: 500 };

/** Keeps a connection listening, whatever happens to it. Resolves after the first attempt. */
export function listenForNotices(
  url: string,
  observer: NoticeObserver,
  { heartbeatMs, answerMs, retryMs } = PACE,
): Promise<NoticeListener> {
  let attempt = new AbortController();
  let isClosed = false;
  let isLost = false;

  async function listenUntilLost(onSettled: () => void): Promise<void> {
    const { signal } = (attempt = new AbortController());
    const giveUp = attempt.abort.bind(attempt);
    const client = new Client({
      connectionString: url,
      application_name: 'sorte-perto-listener',
      connectionTimeoutMillis: answerMs,
      query_timeout: answerMs,
    });
    client.on('error', giveUp);
    client.on('notification', ({ payload = '' }) => {
      try {
        observer.onNotice(noticeSchema.parse(JSON.parse(payload)));
      } catch {
        // It may come from a newer release, and is as good as missed.
        giveUp(new Error('A notice could not be read.'));
      }
    });

    try {
      await client.connect();
      await client.query(`listen ${NOTICE_CHANNEL}`);
      if (isLost) console.error('Listening to the database again.');
      isLost = false;
      observer.onListening();
      onSettled();
      for (;;) {
        await sleep(heartbeatMs, null, { signal });
        await client.query('select 1');
      }
    } catch (error) {
      if (!isLost && !isClosed) {
        console.error(`Cannot listen to the database: ${describeError(signal.reason ?? error)}`);
      }
      isLost = true;
      client.removeAllListeners('notification');
      observer.onLost();
      onSettled();
      await client.end();
    }
  }

  async function keepListening(onSettled: () => void): Promise<void> {
    while (!isClosed) {
      await listenUntilLost(onSettled);
      if (!isClosed) await sleep(retryMs);
    }
  }

  return new Promise((resolve) => {
    const close = (): Promise<void> => {
      isClosed = true;
      attempt.abort();
      return stopped;
    };
    const stopped = keepListening(() => resolve({ close }));
  });
}
