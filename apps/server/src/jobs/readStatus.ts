import { overdueDrawDay } from '@sorte-perto/domain/calendar';
import { daysBetween, HOUR_MS, lisbonDay } from '@sorte-perto/domain/days';
import { GAME_IDS, GAMES } from '@sorte-perto/domain/games';
import { lastClaimDay } from '@sorte-perto/domain/payout';

import type { Database } from '../database/connect';
import { drawJobName, LIVE_GAMES, readStanding, type Standing } from '../draws/standing';
import type { CommandContext } from '../runCommand';

import { describeOutcome } from './printOutcome';
import { lastRun } from './recordRun';
import { CHASE_DAYS } from './schedule';
import { workerHeartbeat } from './tables';

const MINUTE_MS = 60_000;
/** The worker beats every minute. */
const LONGEST_SILENCE_MS = 5 * MINUTE_MS;
/** Covers a slow run, and the day of 25 hours when the clocks go back. */
const SLACK_MS = 2 * HOUR_MS;

const LISBON_TIME = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'Europe/Lisbon',
});

export interface Finding {
  subject: string;
  ok: boolean;
  text: string;
}

async function checkWorker(db: Database, now: Date): Promise<Finding> {
  const [heartbeat] = await db.select().from(workerHeartbeat);
  // Jobs may be run by other means, and then their own lateness shows.
  if (!heartbeat) return { subject: 'worker', ok: true, text: 'never started' };
  const ok = now.getTime() - heartbeat.beatAt.getTime() <= LONGEST_SILENCE_MS;
  const text = `${ok ? '' : 'STOPPED, '}last seen ${LISBON_TIME.format(heartbeat.beatAt)}`;
  return { subject: 'worker', ok, text };
}

async function checkJob(db: Database, job: string, everyDays: number, now: Date): Promise<Finding> {
  const run = await lastRun(db, job);
  if (!run) return { subject: job, ok: true, text: 'never run' };
  const isLate = now.getTime() - run.finishedAt.getTime() > everyDays * 24 * HOUR_MS + SLACK_MS;
  const when = `${isLate ? 'LATE, last run ' : ''}${LISBON_TIME.format(run.finishedAt)}`;
  return { subject: job, ok: run.ok && !isLate, text: `${when}: ${describeOutcome(run)}` };
}

/** Without a source the job is never late, but a run that was made elsewhere still shows. */
async function checkRetailers({ db, settings }: CommandContext, now: Date): Promise<Finding> {
  if (settings.RETAILERS_SOURCE) return checkJob(db, 'retailers', 7, now);
  const finding = await checkJob(db, 'retailers', Infinity, now);
  return { ...finding, text: `not set up (no RETAILERS_SOURCE); ${finding.text}` };
}

function overdueOf({ game, newest, withoutPrizes, awaited }: Standing, now: Date): string[] {
  const day = overdueDrawDay(game, newest?.drawDate ?? null, now);
  const today = lisbonDay(now);
  // Missing prizes matter for as long as they can be claimed.
  const latePrizes = withoutPrizes.filter(
    ({ drawDate }) => daysBetween(drawDate, today) > CHASE_DAYS && today <= lastClaimDay(drawDate),
  );
  return [
    ...(day ? [`the result of ${day}`] : []),
    ...(awaited ? [`${awaited.drawNumber}, which the feed names`] : []),
    ...latePrizes.map(({ drawNumber }) => `the prizes of ${drawNumber}`),
  ];
}

function checkGame(standing: Standing, now: Date): Finding {
  const { game: subject, newest } = standing;
  const held = newest
    ? `${newest.drawNumber} of ${newest.drawDate}${newest.hasPrizes ? '' : ', prizes pending'}`
    : 'no draws';
  const { calendar } = GAMES[subject];
  if (calendar.kind === 'suspended') {
    return { subject, ok: true, text: `${held}, suspended since ${calendar.since}` };
  }
  const overdue = overdueOf(standing, now);
  return { subject, ok: overdue.length === 0, text: [held, ...overdue].join('\n    OVERDUE: ') };
}

export function readStatus(context: CommandContext, now: Date): Promise<Finding[]> {
  const { db } = context;
  return Promise.all([
    checkWorker(db, now),
    ...LIVE_GAMES.map((game) => checkJob(db, drawJobName(game), 1, now)),
    checkRetailers(context, now),
    checkJob(db, 'cleanup', 1, now),
    ...GAME_IDS.map(async (game) => checkGame(await readStanding(db, game), now)),
  ]);
}
