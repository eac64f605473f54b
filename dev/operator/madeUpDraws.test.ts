import { newestFirst } from '@sorte-perto/domain/draw';
import { GAME_IDS } from '@sorte-perto/domain/games';
import { importDraws } from '@sorte-perto/server/draws/importDraws';
import { draws } from '@sorte-perto/server/draws/tables';
import { pushMessages } from '@sorte-perto/server/push/tables';
import { createTestDatabase } from '@sorte-perto/server/test/testDatabase';

import { madeUpDraws } from './madeUpDraws';
import { makeTestDraw } from './makeTestDraw';

const FRIDAY_NIGHT = new Date('2026-10-16T22:30:00+01:00');
const ofGame = (game, all) => all.filter((draw) => draw.game === game);

test('a draw appears on its night, under the number that the operator gave that day', () => {
  const newest = (game, now) => ofGame(game, madeUpDraws(now)).at(-1).drawNumber;
  expect(newest('euromillions', new Date('2026-10-16T20:00:00+01:00'))).toBe('082/2026');
  expect(newest('euromillions', FRIDAY_NIGHT)).toBe('083/2026');
  expect(newest('totoloto', FRIDAY_NIGHT)).toBe('082/2026');
  expect(newest('milhao', FRIDAY_NIGHT)).toBe('009/2026');
  expect(newest('totobola', FRIDAY_NIGHT)).toBe('41/2026');
});

test('a draw is the same whenever it is made up', () => {
  const inSummer = (now) => madeUpDraws(now).filter(({ drawDate }) => /^2026-0[78]/.test(drawDate));
  expect(inSummer(new Date('2027-03-01'))).toEqual(inSummer(FRIDAY_NIGHT));
});

test('jackpots roll over, and start again when they are won', () => {
  const year = ofGame('euromillions', madeUpDraws(FRIDAY_NIGHT));
  const won = year.filter(({ prizes }) => prizes[0].winners > 0);
  expect(won.length).toBeGreaterThan(5);
  expect(won.every(({ nextJackpot }) => nextJackpot === 17_000_000)).toBe(true);
  expect(year.some(({ jackpot }) => jackpot > 100_000_000)).toBe(true);
});

test('each test draw becomes the newest of its game and is announced', async () => {
  const { db, drop } = await createTestDatabase();
  try {
    expect((await importDraws(db, madeUpDraws(FRIDAY_NIGHT), FRIDAY_NIGHT)).refused).toEqual([]);
    await db.delete(pushMessages);
    for (const game of [...GAME_IDS, ...GAME_IDS]) {
      const draw = await makeTestDraw(db, game, FRIDAY_NIGHT);
      expect(await importDraws(db, [draw], FRIDAY_NIGHT)).toMatchObject({ added: 1, refused: [] });
      const [newest] = ofGame(game, await db.select().from(draws)).sort(newestFirst);
      expect(newest).toMatchObject({ drawNumber: draw.drawNumber, drawDate: '2026-10-16' });
    }
    expect(await db.$count(pushMessages)).toBe(10);
  } finally {
    await drop();
  }
});
