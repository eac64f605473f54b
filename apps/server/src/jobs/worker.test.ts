import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';

import { eq, sql } from 'drizzle-orm';

import { madeUpDraw } from '../../../../dev/operator/madeUpDraws';
import { connect } from '../database/connect';
import { importDraws } from '../draws/importDraws';
import { LIVE_GAMES } from '../draws/standing';
import { daysAgo, EXAMPLE_DRAW, setUpResultsRig } from '../draws/test/resultsRig';
import { SERVER_ROOT } from '../serverRoot';

import { JOBS } from './jobs';
import { lastRun } from './recordRun';
import { startWorker } from './startWorker';
import { jobRuns, workerHeartbeat } from './tables';

const rig = setUpResultsRig();
let folder;
let children;

beforeAll(async () => (folder = await mkdtemp(join(tmpdir(), 'worker-'))));
afterAll(() => rm(folder, { recursive: true }));
beforeEach(() => {
  children = [];
  rig.site.draws = LIVE_GAMES.map((game) => madeUpDraw(game, daysAgo(0), 2));
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => {
  for (const child of children) child.kill('SIGKILL');
  jest.restoreAllMocks();
});

function server(...words) {
  const child = spawn(
    process.execPath,
    ['--import=tsx', join(SERVER_ROOT, 'src/cli.ts'), ...words],
    {
      env: { ...process.env, ...rig.environment, RETAILERS_SOURCE: '', PGAPPNAME: 'command' },
    },
  );
  children.push(child);
  let out = '';
  child.stdout.on('data', (chunk) => (out += chunk));
  const closed = Promise.all([once(child, 'close'), text(child.stderr)]);
  const ended = closed.then(([[code], errors]) => ({ code, out, errors }));
  return { child, ended, printed: () => out };
}

async function until(isDone) {
  while (!(await isDone())) await pause(25);
}

const runsOf = (job) => rig.db.$count(jobRuns, eq(jobRuns.job, job));
const ranAt = (job, moment, ok = true) =>
  rig.db.insert(jobRuns).values({ job, ok, summary: '', startedAt: moment, finishedAt: moment });
const queueResultsJob = () =>
  rig.db.execute(sql`insert into pgboss.job (name, data) values ('draws', '{"atStart":true}')`);
const isWaitingFor = async (lock, query) => {
  const { rowCount } = await rig.db.execute(sql`select from pg_stat_activity
    where datname = current_database() and wait_event = ${lock} and query like ${`%${query}%`}`);
  return rowCount > 0;
};

describe('a scheduled check', () => {
  test('runs only the games that are due, and all that were missed in downtime', async () => {
    const newestDates = ['2026-10-13', '2026-10-14', '2026-09-25', '2026-10-11'];
    rig.site.draws = LIVE_GAMES.map((game, index) => madeUpDraw(game, newestDates[index], 2));
    await importDraws(rig.db, rig.site.draws);

    async function requestsAt(now, lastRunAt) {
      rig.site.requests = [];
      for (const game of LIVE_GAMES) await ranAt(`draws:${game}`, new Date(lastRunAt));
      await JOBS.draws.run(rig, { now: new Date(now) });
      return rig.site.requests.map(({ subject }) => subject);
    }
    const [thursday, friday] = ['2026-10-15T', '2026-10-16T'];
    expect(await requestsAt(`${thursday}15:00Z`, `${thursday}10:01Z`)).toEqual([]);
    expect(await requestsAt(`${friday}15:00Z`, `${friday}14:31Z`)).toEqual([
      'feed',
      'euromillions',
    ]);
    expect(await requestsAt(`${thursday}15:00Z`, '2026-10-01')).toEqual(['feed', ...LIVE_GAMES]);
  });

  test('refreshes retailers once a week, or the night after a failure', async () => {
    rig.settings.RETAILERS_SOURCE = join(folder, 'missing.csv');
    async function runsAfter(lastRunAt, ok) {
      await rig.db.delete(jobRuns);
      await ranAt('retailers', new Date(lastRunAt), ok);
      await Promise.allSettled([JOBS.retailers.run(rig, { now: new Date('2026-10-15T04:00Z') })]);
      return (await runsOf('retailers')) > 1;
    }
    expect(await runsAfter('2026-10-12T04:01Z', true)).toBe(false);
    expect(await runsAfter('2026-10-12T04:01Z', false)).toBe(true);
    expect(await runsAfter('2026-10-05T04:01Z', true)).toBe(true);
  });

  test('forgets runs after 90 days', async () => {
    await ranAt('old', new Date(daysAgo(92)));
    await ranAt('recent', new Date(daysAgo(88)));
    await JOBS.cleanup.run(rig, { now: new Date() });
    expect([await runsOf('old'), await runsOf('recent')]).toEqual([0, 1]);
  });
});

test('two workers start together, keep Lisbon time and never run one job at once', async () => {
  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  rig.site.fault = (body, { subject }) => (subject === 'feed' ? body : gate.then(() => body));
  const pools = await Promise.all([1, 2].map(() => connect(rig.settings.DATABASE_URL)));
  const workers = await Promise.all(pools.map((db) => startWorker({ db, settings: rig.settings })));
  try {
    await until(() => rig.site.requests.length > 1);
    await queueResultsJob();
    await until(() => isWaitingFor('advisory', 'pg_advisory_lock'));
    await until(() => rig.db.$count(workerHeartbeat));
    expect(rig.site.requests).toEqual([{ subject: 'feed' }, { subject: 'euromillions' }]);
    letThrough();
    await until(async () => (await runsOf('draws:totobola')) >= 2);
  } finally {
    await Promise.all(workers.map((worker) => worker.stop()));
    await Promise.all(pools.map((db) => db.$client.end()));
  }

  const oneRun = ['feed', ...LIVE_GAMES];
  expect(rig.site.requests.slice(0, 10).map(({ subject }) => subject)).toEqual([
    ...oneRun,
    ...oneRun,
  ]);
  expect(await rig.announced()).toHaveLength(4);
  expect(await runsOf('retailers')).toBe(0);
  const { rows } = await rig.db.execute(sql`select name, cron, timezone from pgboss.schedule`);
  expect(rows).toContainEqual({ name: 'draws', cron: '*/30 * * * *', timezone: 'Europe/Lisbon' });
});

test('a worker killed in the middle of a write leaves nothing, and the next does it all', async () => {
  // The draw is written first, so with this lock the worker stops between it and its message.
  await rig.db.transaction(async (tx) => {
    await tx.execute(sql`lock table push_messages`);
    const { child, ended } = server('work');
    await until(() => isWaitingFor('relation', 'insert into "push_messages"'));
    child.kill('SIGKILL');
    await ended;
  });
  expect(await rig.stored()).toEqual([]);

  const worker = await startWorker(rig);
  await until(() => lastRun(rig.db, 'draws:totobola'));
  await worker.stop();
  expect(await rig.stored()).toHaveLength(4);
  expect(await rig.announced()).toHaveLength(4);
});

test('work outlives cut database connections, and stops cleanly when asked', async () => {
  const { child, ended, printed } = server('work');
  await until(() => printed().includes('The worker is running.'));
  for (let cuts = 0; cuts < 100; cuts++) {
    await rig.db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'command'`);
    await pause(5);
  }

  rig.site.draws.push(madeUpDraw('totoloto', daysAgo(0), 3));
  await queueResultsJob();
  await until(async () => child.exitCode !== null || (await rig.stored()).length === 5);
  child.kill('SIGTERM');
  const { code, out } = await ended;
  expect(code).toBe(0);
  expect(out.match(/RETAILERS_SOURCE is not set/g)).toHaveLength(1);
  expect(await rig.stored()).toHaveLength(5);
});

test('commands say what they did, and exit non-zero when anything failed', async () => {
  const file = join(folder, 'draws.json');
  await writeFile(file, `\uFEFF${JSON.stringify([EXAMPLE_DRAW, { ...EXAMPLE_DRAW, extras: [] }])}`);
  rig.site.fault = (body, { subject }) => (subject === 'milhao' ? 403 : body);
  const [imported, ingested] = await Promise.all([
    server('import', 'draws', file).ended,
    server('ingest', 'draws').ended,
  ]);
  expect(imported).toMatchObject({
    code: 1,
    errors: expect.stringMatching(
      /1 added, 1 refused\s+Entry 2 \(euromillions 036\/2024\): expected 2/,
    ),
  });
  expect(ingested).toEqual({
    code: 1,
    out: expect.stringContaining('totobola: ok, 1 added'),
    errors: expect.stringMatching(/milhao: FAILED, .* status 403/),
  });
  expect(await server('status').ended).toMatchObject({
    code: 1,
    out: expect.stringContaining('Needs attention: draws:milhao, milhao\n'),
  });

  rig.site.fault = undefined;
  expect(await server('ingest', 'draws', 'milhao').ended).toMatchObject({
    code: 0,
    out: 'milhao: ok, 1 added\n',
  });
  expect(await server('status').ended).toMatchObject({ code: 0 });
});
