import { addDays, lisbonDay } from '@sorte-perto/domain/days';
import { newestFirst } from '@sorte-perto/domain/draw';

import { madeUpDraw } from '../../../../../dev/operator/madeUpDraws';
import { startOperatorSite } from '../../../../../dev/operator/startOperatorSite';
import { createTestDatabase } from '../../../test/testDatabase';
import { jobRuns, workerHeartbeat } from '../../jobs/tables';
import { pushMessages } from '../../push/tables';
import { readSettings } from '../../settings';
import { ingestDraws } from '../ingestDraws';
import { draws, feedDraws } from '../tables';

export const EXAMPLE_DRAW = {
  id: 'em-2024-118',
  game: 'euromillions',
  drawDate: '2024-05-03',
  drawNumber: '036/2024',
  numbers: ['04', '11', '23', '37', '45'],
  extras: ['03', '09'],
  jackpot: 32000000,
  prizes: [{ tier: '5+2', winners: 0, amount: 0 }],
  publishedAt: '2024-05-03T21:40:00Z',
};

export const daysAgo = (count) => addDays(lisbonDay(new Date()), -count);

/** Draws 1 to `count` of 2024, a week apart. */
export const pastDraws = (game, count) =>
  Array.from({ length: count }, (_, index) =>
    madeUpDraw(game, addDays('2024-01-05', 7 * index), index + 1),
  );

/** Gives each test of the file an empty database and a stand-in site with nothing on it. */
export function setUpResultsRig() {
  let database;
  const rig = {
    ingest: (...games) => ingestDraws(rig, games.length ? games : undefined, { retryDelayMs: 1 }),
    stored: async () => (await rig.db.select().from(draws).orderBy(draws.id)).sort(newestFirst),
    storedNumbers: async () => (await rig.stored()).map(({ drawNumber }) => drawNumber),
    announced: async () =>
      (await rig.db.select().from(pushMessages).orderBy(pushMessages.id)).map((row) => row.drawId),
  };

  beforeAll(async () => {
    database = await createTestDatabase();
    rig.db = database.db;
    rig.site = await startOperatorSite();
    rig.environment = { DATABASE_URL: database.url, RESULTS_URL: rig.site.url };
  });
  beforeEach(async () => {
    for (const table of [draws, feedDraws, jobRuns, workerHeartbeat]) await rig.db.delete(table);
    Object.assign(rig.site, { draws: [], fault: undefined, requests: [] });
    rig.settings = readSettings(rig.environment);
  });
  afterAll(() => Promise.all([rig.site.close(), database.drop()]));
  return rig;
}
