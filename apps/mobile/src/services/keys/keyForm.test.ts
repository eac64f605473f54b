import { checkKeys, losesAWin } from '@sorte-perto/domain/checkKeys';
import { firstOpenDay } from '@sorte-perto/domain/drawSlots';
import { resumeStandingKey, stopStandingKey } from '@sorte-perto/domain/savedKey';
import { balls, draw, key, MORNING_AFTER } from '@sorte-perto/domain/test/samples';

import { blankForm, editedKey, formOf, keyFormSchema, newKey, withGame } from './keyForm';

const OPEN = firstOpenDay('euromillions', [draw()], MORNING_AFTER);
const form = (game, fields) => ({ ...blankForm(game), day: '2024-05-03', ...fields });
const edit = (saved, fields) => editedKey(saved, { ...formOf(saved, OPEN), ...fields }, OPEN);
const history = (saved) =>
  checkKeys([saved], [draw()], MORNING_AFTER)[0].outcomes.map(({ day, state, play }) => [
    day,
    state,
    play.groupSize,
  ]);

const STANDING = key('01 02 03 04 11 + 01 02', { until: null, weekdays: [2, 5] });
const LOSING = balls('01 02 03 05 06 + 01 02');

test('a code in any case or spacing, bought on 2026-04-25, belongs to 2026-05-29', () => {
  const { play } = newKey(form('milhao', { code: ' jhg 04555', day: '2026-04-25' }));
  expect(play).toMatchObject({ numbers: ['JHG04555'], from: '2026-04-25', until: '2026-05-29' });
});

test.each([
  ['numbers', 'euromillions', balls('01 02 03 04 + 01 02')],
  ['numbers', 'totoloto', balls('01 02 03 04 05 06 07 08 09 10 11 12 13 + 01')],
  ['extras', 'euromillions', balls('01 02 03 04 05 + 01')],
  ['weekdays', 'euromillions', { ...LOSING, repeat: 'standing', weekdays: [] }],
  ['groupSize', 'euromillions', { ...LOSING, groupSize: '2,5' }],
  ['groupSize', 'euromillions', { ...LOSING, groupSize: '0' }],
  ['day', 'euromillions', { ...LOSING, day: '' }],
  ['code', 'milhao', { code: 'JHG 0455' }],
])('a bad %s is refused (%#)', (field, game, fields) => {
  expect(keyFormSchema.safeParse(form(game, fields)).error.issues).toMatchObject([
    { path: [field] },
  ]);
});

test('changing a standing key, even twice, does not rewrite what it won before', () => {
  const changed = edit(edit(STANDING, LOSING), { groupSize: '4' });
  expect(history(changed)).toEqual([
    ['2024-05-07', 'notDrawn', 4],
    ['2024-05-03', 'won', 1],
  ]);
});

test('a mistake can be corrected back to any draw, also after another edit', () => {
  const corrected = edit(edit(STANDING, LOSING), { day: '2024-05-03' });
  expect(history(corrected)[1]).toEqual(['2024-05-03', 'noPrize', 1]);
});

test('new numbers on a stopped key leave its wins alone', () => {
  const changed = edit(stopStandingKey(STANDING, OPEN), LOSING);
  expect(history(changed)).toEqual([
    ['2024-05-07', 'notDrawn', 1],
    ['2024-05-03', 'won', 1],
  ]);
});

test('stopping and resuming loses nothing', () => {
  expect(history(resumeStandingKey(stopStandingKey(STANDING, OPEN), OPEN))).toEqual(
    history(STANDING),
  );
});

test('an edit that would erase a win is recognised, so that the player can be asked', () => {
  const loses = (saved, fields) => losesAWin(saved, edit(saved, fields), [draw()]);
  const once = key('01 02 03 04 11 + 01 02');
  expect(loses(once, { day: '2024-05-07' })).toBe(true);
  expect(loses(once, { name: 'Ours' })).toBe(false);
  expect(loses(STANDING, { ...LOSING, day: '2024-05-03' })).toBe(true);
  expect(loses(STANDING, LOSING)).toBe(false);
});

test('choosing another game keeps the marks that fit it', () => {
  const marked = form('euromillions', balls('01 49 50 + 12'));
  expect(withGame(marked, 'totoloto')).toMatchObject({ ...balls('01 49 + 12'), day: '' });
});

test('renaming changes nothing else, and does not restart a stopped key', () => {
  const stopped = stopStandingKey(STANDING, '2024-05-04');
  expect(edit(STANDING, { name: 'Ours' })).toEqual({ ...STANDING, name: 'Ours' });
  expect(edit(stopped, { name: 'Ours' })).toEqual({ ...stopped, name: 'Ours' });
  expect(history(stopped)).toEqual([['2024-05-03', 'won', 1]]);
});
