import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import { NOTICE_CHANNEL } from '../database/notice';

import { importDraws } from './importDraws';
import { draws } from './tables';
import { EXAMPLE_DRAW, pastDraws, setUpResultsRig } from './test/resultsRig';

const rig = setUpResultsRig();
const NOW = new Date('2024-05-03T22:00:00Z');
const LATER = new Date('2025-06-01');

const draw = (changes) => ({ ...EXAMPLE_DRAW, id: undefined, jackpot: null, ...changes });
const other = (game, numbers, extras, changes) =>
  draw({ game, numbers, extras, prizes: [], ...changes });
const totoloto = (changes) => other('totoloto', EXAMPLE_DRAW.numbers, ['13'], changes);
const totobola = (changes) => other('totobola', [...'12211122X12X1'], ['2'], changes);
const joker = (changes) => other('joker', [...'0012345'], [], changes);
const tier = (name, winners = 1, amount = 10) => ({ tier: name, winners, amount });

const load = (...entries) => importDraws(rig.db, entries, NOW);
const loadLater = (...entries) => importDraws(rig.db, entries, LATER);
const storedAfter = async (...entries) => {
  expect((await load(...entries)).refused).toEqual([]);
  return (await rig.stored())[0];
};

describe('validation', () => {
  test('the example draw is stored as given, and importing it again changes nothing', async () => {
    const stored = await storedAfter(EXAMPLE_DRAW);
    expect(stored).toEqual({
      ...EXAMPLE_DRAW,
      publishedAt: new Date(EXAMPLE_DRAW.publishedAt),
      nextJackpot: null,
      matches: [],
      correctedAt: null,
      updatedAt: expect.any(Date),
    });
    expect(await load(EXAMPLE_DRAW)).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
    expect(await rig.stored()).toEqual([stored]);
  });

  test.each([
    [draw({ numbers: ['1', '2', '3', '4'] }), 'expected 5 numbers, found 4'],
    [draw({ numbers: ['1', '2', '3', '4', '51'] }), 'the number "51" is not between 1 and 50'],
    [draw({ extras: ['0', '1'] }), 'the star "0" is not between 1 and 12'],
    [draw({ extras: ['3', '03'] }), 'the star 03 appears twice'],
    [draw({ drawDate: '2024-02-30' }), '"2024-02-30" is not a real date'],
    [draw({ drawDate: '03/05/2024' }), '"03/05/2024" is not a real date like 2024-05-03'],
    [draw({ drawDate: '2024-05-04' }), 'is in the future'],
    [draw({ drawNumber: '36' }), 'the number "36" is not like 036/2024'],
    [draw({ game: 'placard' }), 'game: '],
    [draw({ jackpot: -1 }), 'jackpot: '],
    [draw({ jackpot: 32.125 }), 'jackpot: has over two decimals'],
    [draw({ id: 'a\0b' }), 'id: has characters that cannot be shown'],
    [draw({ prizes: [tier('5+3')] }), 'the tier "5+3" is not one of 5+2, 5+1'],
    [draw({ prizes: [tier('5')] }), 'the tier "5" is not one of'],
    [draw({ prizes: [tier('5+2'), tier('1.º Prémio')] }), 'the tier "5+2" appears twice'],
    [draw({ prizes: [tier('5+1', 3, 0)] }), 'has winners but no amount'],
    [draw({ prizes: [tier('5+2', 1e6, 1e8)] }), 'pays an impossible sum'],
    [draw({ prizes: [{ ...tier('5+1'), winnersPortugal: 2 }] }), 'more winners in Portugal'],
    [other('milhao', ['PTM0989'], []), 'expected one code of 3 letters and 5 digits'],
    [joker({ numbers: [12345] }), 'expected 7 digits, found "12345"'],
    [totobola({ numbers: [...'12211122X12X'] }), 'expected at least 13 results, found 12'],
    [totobola({ extras: ['3'] }), 'the result "3" is not one of 1, X, 2'],
    [totobola({ matches: ['Benfica - Braga'] }), '1 matches do not fit 13 results'],
    [null, 'expected object'],
  ])('bad entry %# is refused, and the good one beside it stored', async (entry, reason) => {
    const report = await load(draw({ drawNumber: '035/2024' }), entry);
    expect(report.refused).toEqual([expect.stringContaining(reason)]);
    expect(report.refused[0]).toMatch(/^Entry 2/);
    expect(await rig.storedNumbers()).toEqual(['035/2024']);
  });

  test('what is not an array, or is too long, is refused whole', async () => {
    await expect(importDraws(rig.db, EXAMPLE_DRAW)).rejects.toThrow('Expected a JSON array');
    await expect(importDraws(rig.db, Array(50_001))).rejects.toThrow('at most 50000 draws');
    expect(await load()).toMatchObject({ added: 0, refused: [] });
  });

  test('a time may have a space and an offset', async () => {
    const { publishedAt } = await storedAfter(draw({ publishedAt: '2024-05-03 22:40:00+01:00' }));
    expect(publishedAt).toEqual(new Date(EXAMPLE_DRAW.publishedAt));
  });

  test('today is the day in Lisbon', async () => {
    const justPastMidnight = new Date('2024-05-02T23:30:00Z');
    expect(await importDraws(rig.db, [draw()], justPastMidnight)).toMatchObject({ added: 1 });
  });

  test('a draw that a file lists with two keys is left out', async () => {
    const { refused } = await load(draw(), draw({ extras: ['03', '10'] }));
    expect(refused).toEqual(['euromillions 036/2024: it is listed with different keys']);
    expect(await rig.stored()).toEqual([]);
  });

  test.each([
    [draw({ numbers: [45, '4', ' 11', '37', '23'], extras: [9, 3] }), '04,11,23,37,45', '03,09'],
    [other('milhao', ['ptm 09893'], []), 'PTM09893', ''],
    [totobola({ numbers: [...'12211122x12x12'], extras: [] }), [...'12211122X12X1'].join(), '2'],
  ])('key %# is stored in one spelling', async (entry, numbers, extras) => {
    const stored = await storedAfter(entry);
    expect([stored.numbers.join(), stored.extras.join()]).toEqual([numbers, extras]);
  });

  test('a Totobola contest with a cancelled match can be imported', async () => {
    const numbers = [...'1221*122X12X1'];
    expect(await storedAfter(totobola({ numbers }))).toMatchObject({ numbers, extras: ['2'] });
  });

  test.each([[[...'0012345']], [['0012345']]])('R6: Joker %j keeps its zeros', async (numbers) => {
    expect((await storedAfter(joker({ numbers }))).numbers).toEqual([...'0012345']);
  });

  test.each([
    [draw, ['7.º Prémio', '3 + 2', '5 Números + 1 Estrela', '1st'], ['5+2', '5+1', '3+2', '4+0']],
    [totoloto, ['Nº da Sorte', '5+0', '5 + lucky', '3º premio'], ['5+1', '5', '4', 'lucky']],
    [totobola, ['1.º Prémio', 'Super 14', '3'], ['super14', '1', '3']],
    [totobola, ['11 Acertos', '13', '14 Resultados certos'], ['super14', '1', '3']],
    [joker, ['Terminação', '1.º Prémio'], ['1', 'Terminação']],
  ])('tier labels %# are stored as ids, best first', async (make, labels, ids) => {
    const { prizes } = await storedAfter(make({ prizes: labels.map((label) => tier(label)) }));
    expect(prizes.map((prize) => prize.tier)).toEqual(ids);
  });

  test('R8: an unknown jackpot stays null, and unwon and refund tiers carry no amount', async () => {
    const prizes = [tier('5+1', 0, 3_000_000), tier('lucky', 900, 1)];
    expect(await storedAfter(totoloto({ jackpot: 0, prizes }))).toMatchObject({
      jackpot: null,
      prizes: [tier('5+1', 0, 0), { ...tier('lucky', 900, 0), refund: true }],
    });
  });
});

describe('identity', () => {
  test('a draw is its game and number, whatever its spelling or id', async () => {
    await load(EXAMPLE_DRAW);
    expect(await load(draw({ id: 'other', drawNumber: '36/2024' }))).toMatchObject({
      unchanged: 1,
    });
    expect(await rig.stored()).toMatchObject([{ id: 'em-2024-118', jackpot: 32_000_000 }]);
  });

  test("an id that is, or could become, another draw's is replaced", async () => {
    const numbered = (ordinal, id) => draw({ id, drawNumber: `${ordinal}/2024` });
    await load(numbered(1, 'mine'), numbered(2, 'mine'), numbered(3, 'euromillions-2024-005'));
    await load(numbered(4, 'mine'), numbered(5));
    expect((await rig.stored()).map(({ id }) => id)).toEqual([
      ...['005', '004', '003', '002'].map((ordinal) => `euromillions-2024-${ordinal}`),
      'mine',
    ]);
  });

  test('what a later copy leaves out is kept', async () => {
    for (const [whole] of [pastDraws('euromillions', 1), pastDraws('totobola', 1)]) {
      await load(whole);
      const { game, drawDate, drawNumber, numbers, prizes } = whole;
      const extras = game === 'totobola' ? [] : whole.extras;
      const oneTier = [{ ...prizes[2], winnersPortugal: undefined }];
      const poorer = { game, drawDate, drawNumber, numbers, extras, prizes: oneTier };
      expect(await load(poorer)).toMatchObject({ unchanged: 1 });
    }
  });
});

describe('jackpots', () => {
  const dated = (drawNumber, drawDate, nextJackpot) => draw({ drawNumber, drawDate, nextJackpot });
  const jackpots = async () => (await rig.stored()).map(({ jackpot }) => jackpot);

  test('a won jackpot is winners times amount, to the cent, until that is withdrawn', async () => {
    const won = draw({ prizes: [tier('5+2', 3, 48_175_066.07)] });
    expect((await storedAfter(won)).jackpot).toBe(144_525_198.21);
    expect((await storedAfter(draw())).jackpot).toBeNull();
  });

  test('a forecast never crosses a gap, and fills in when it arrives or changes', async () => {
    await load(dated('034/2024', '2024-04-26', 17e6), dated('036/2024', '2024-05-03'));
    expect(await jackpots()).toEqual([null, null]);
    const [{ updatedAt }] = await rig.stored();

    await load(dated('035/2024', '2024-04-30', 30e6));
    expect(await jackpots()).toEqual([30e6, 17e6, null]);
    expect((await rig.stored())[0].updatedAt.getTime()).toBeGreaterThan(updatedAt.getTime());

    await load(dated('035/2024', '2024-04-30', 32e6));
    expect(await jackpots()).toEqual([32e6, 17e6, null]);
  });

  test('a forecast lapses when the jackpot turns out to be won, but not one made after', async () => {
    const won = { ...dated('035/2024', '2024-04-30'), prizes: [tier('5+2', 1, 80e6)] };
    await load(dated('035/2024', '2024-04-30', 95e6), dated('036/2024', '2024-05-03'));
    await load(won);
    expect(await jackpots()).toEqual([null, 80e6]);

    await load({ ...won, nextJackpot: 17e6 });
    await load(won);
    expect(await jackpots()).toEqual([17e6, 80e6]);
  });

  test('a jackpot that the file states outranks the forecast', async () => {
    await load(EXAMPLE_DRAW);
    await load(dated('035/2024', '2024-04-30', 30e6));
    expect(await jackpots()).toEqual([32e6, null]);
  });

  test("only a year's last draw forecasts the next year's first", async () => {
    await loadLater(dated('104/2024', '2024-12-27', 40e6), dated('001/2025', '2025-01-03'));
    expect(await jackpots()).toEqual([null, null]);
    await loadLater(dated('105/2024', '2024-12-31', 50e6));
    expect(await jackpots()).toEqual([50e6, 40e6, null]);
  });

  test('the order of arrival makes no difference', async () => {
    const all = [
      dated('103/2024', '2024-12-24', 30e6),
      dated('104/2024', '2024-12-27', 40e6),
      dated('105/2024', '2024-12-31', 50e6),
      dated('001/2025', '2025-01-03', 60e6),
      dated('002/2025', '2025-01-07', 70e6),
    ];
    const anyOrder = fc.shuffledSubarray(all, { minLength: all.length });
    const property = fc.asyncProperty(anyOrder, async (arrivals) => {
      await rig.db.delete(draws);
      for (const arrival of arrivals) await loadLater(arrival);
      expect(await jackpots()).toEqual([60e6, 50e6, 40e6, 30e6, null]);
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('announcing', () => {
  test('R11: a batch announces only its newest, and history loaded later nothing', async () => {
    await load(EXAMPLE_DRAW, draw({ drawNumber: '035/2024', drawDate: '2024-04-30' }));
    await load(draw({ drawNumber: '034/2024', drawDate: '2024-04-29' }));
    await load(...pastDraws('totoloto', 10));
    expect(await rig.announced()).toEqual(['em-2024-118']);
  });

  test('a draw is news for seven days', async () => {
    await load(draw({ drawDate: '2024-04-26' }), totoloto({ drawDate: '2024-04-25' }));
    expect(await rig.announced()).toEqual(['euromillions-2024-036']);
  });

  test('R7: the newest draw is the latest by date, not the highest by number', async () => {
    const turnOfYear = [
      draw({ drawNumber: '001/2025', drawDate: '2025-01-03' }),
      draw({ drawNumber: '105/2024', drawDate: '2024-12-31' }),
    ];
    await importDraws(rig.db, turnOfYear, new Date('2025-01-04'));
    expect(await rig.announced()).toEqual(['euromillions-2025-001']);
  });

  test('imports at the same moment store one draw and one message', async () => {
    const reports = await Promise.all([1, 2, 3, 4].map(() => load(joker())));
    expect(reports.map(({ added }) => added).sort()).toEqual([0, 0, 0, 1]);
    expect(await rig.announced()).toEqual(['joker-2024-036']);
  });

  test('every change sends a notice, and only a new draw is announced in it', async () => {
    const listener = await rig.db.$client.connect();
    const notices = [];
    listener.on('notification', ({ payload }) => notices.push(JSON.parse(payload)));
    await listener.query(`listen ${NOTICE_CHANNEL}`);
    for (const entry of [draw({ prizes: [] }), draw(), draw(), draw({ extras: [1, 2] })]) {
      await load(entry);
    }
    // Notices that are waiting arrive before this answer.
    await listener.query('select 1');
    listener.release(true);
    expect(notices).toEqual(
      [true, false, false].map((announced) => ({
        subject: 'draws',
        game: 'euromillions',
        announced,
      })),
    );
  });

  test('a draw whose message cannot be written is not stored either', async () => {
    await rig.db.execute(sql`alter table push_messages add constraint broken check (false)`);
    await expect(load(EXAMPLE_DRAW)).rejects.toThrow();
    await rig.db.execute(sql`alter table push_messages drop constraint broken`);
    expect(await rig.stored()).toEqual([]);
  });
});
