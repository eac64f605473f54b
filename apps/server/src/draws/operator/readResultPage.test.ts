import { madeUpDraw } from '../../../../../dev/operator/madeUpDraws';
import { resultPage } from '../../../../../dev/operator/resultPage';
import { LIVE_GAMES } from '../standing';

import { readResultPage } from './readResultPage';
import { SOURCES } from './sources';

function read(game, page, contentType = 'text/html') {
  const source = SOURCES.find((one) => one.game === game);
  const bytes = Buffer.from(page, 'latin1');
  return readResultPage(source, { bytes, contentType }).readDraw(new Date('2026-10-20'));
}

const sample = (game) => madeUpDraw(game, '2026-10-11', 41);
const pageOf = (game) => resultPage(sample(game), [sample(game)]);

const HEADING = '<span class="dataInfo">Concurso: 41/2026<br/>Data do Concurso - 11/10/2026</span>';
const row = (cells) => `<ul>${cells.map((cell) => `<li>${cell}</li>`).join('')}</ul>`;
const block = (classes, rows) => `<div class="${classes}">${rows.map(row).join('')}</div>`;

test('every live game has a source', () => {
  expect(SOURCES.map(({ game }) => game)).toEqual(LIVE_GAMES);
});

describe.each(LIVE_GAMES)('%s', (game) => {
  const page = pageOf(game);
  const whole = read(game, page);

  test.each([
    ['has no list', (html) => html.replace(/<select[^]*<\/select>/, '')],
    ['spells it columns', (html) => html.replaceAll('colums', 'columns')],
    ['has extra classes', (html) => html.replaceAll('class="', 'class="wide ')],
    ['puts marks before amounts', (html) => html.replaceAll('&euro;', '(2)&nbsp;&euro;')],
    ['pads its cells', (html) => html.replaceAll('</li>', '&nbsp;\r\n\t </li>')],
    ['leaves its cells unclosed', (html) => html.replaceAll('</li>', '')],
    ['does not close body and html', (html) => html.replace(/<\/body>[^]*/, '')],
    ['has destroyed accents', (html) => html.replace(/[À-ÿº]/g, 'ï¿½')],
    ['has question marks for accents', (html) => html.replace(/[À-ÿº]/g, '?')],
  ])('a page that %s gives the same figures', (_, change) => {
    expect(read(game, change(page))).toEqual({
      draw: { ...whole.draw, matches: expect.any(Array) },
    });
  });

  test('the charset of the reply outranks the one in the page', () => {
    const bytes = Buffer.from(page.replaceAll('&euro;', '€'));
    expect(read(game, bytes, 'text/html; charset=utf-8')).toEqual(whole);
  });

  test('a page without a forecast keeps its prizes', () => {
    const { draw } = read(game, resultPage({ ...sample(game), nextJackpot: null }, []));
    expect(draw).toEqual({ ...whole.draw, nextJackpot: null });
  });

  test('a table with no winner at all is not yet published, except in Totobola', () => {
    const zeros = { winners: 0, winnersPortugal: game === 'euromillions' ? 0 : undefined };
    const prizes = sample(game).prizes.map((prize) => ({ ...prize, ...zeros }));
    const { draw, prizeProblem } = read(game, resultPage({ ...sample(game), prizes }, []));
    expect([draw.prizes.length, prizeProblem]).toEqual([game === 'totobola' ? 4 : 0, undefined]);
  });

  test('a cut never shortens a ball, an amount, the forecast or the table', () => {
    const pending = { ...whole.draw, prizes: [], nextJackpot: null };
    // After every figure, sign and row.
    const cuts = [...page.matchAll(/[\dX]|<\/ul>|<\/div>/g)].map((at) => at.index + at[0].length);
    const readings = cuts.flatMap((cut) => {
      try {
        return read(game, page.slice(0, cut));
      } catch (error) {
        expect(error.message).toMatch(/cut short|has no/);
        return [];
      }
    });
    for (const reading of readings) {
      expect(reading.draw).toEqual(reading.prizeProblem ? pending : whole.draw);
    }
    expect(readings.at(0).draw).toEqual(pending);
    expect(readings.at(-1)).toEqual(whole);
  });
});

test('closing tags after a cut do not make a star 12 into a 1', () => {
  const page = `${HEADING}<div class="betMiddle twocol regPad"><ul><li>1 2 3 4 5 + 6 1</body></html>`;
  expect(() => read('euromillions', `<html><body>${page}`)).toThrow('cut short in its key');
});

test.each([
  ['a lost row', /<ul class="colums"><li>7\.º[^]*?<\/ul>/, '', 'lacks 4+0'],
  ['a repeated row', /<ul class="colums"><li>7\.º[^]*?<\/ul>/, '$&$&', '"4+0" appears twice'],
  ['hits that do not fit the rank', '3 Números + 2', '4 Números + 0', 'unclear which tier'],
  ['a lost cell', /(4 Números \+ 2 Estrelas<\/li>)<li>\d+<\/li>/, '$1', 'not a number of winners'],
  ['an English amount', /&euro; [\d.,]+&nbsp;/, '&euro; 1,234.56', 'is not an amount'],
  ['winners with a mark for an amount', /&euro; [\d.,]+&nbsp;/, '(2)', 'winners but no amount'],
  ['a garbled forecast', /("stronger">&euro; \d+)\.000/, '$1.00', 'is not an amount'],
])('a table with %s leaves the prizes pending', (_, found, put, reason) => {
  const { draw, prizeProblem } = read('euromillions', pageOf('euromillions').replace(found, put));
  expect(draw).toMatchObject({ numbers: sample('euromillions').numbers, prizes: [] });
  expect(prizeProblem).toContain(reason);
});

test.each([[['6.º Prémio', 'Nº da Sorte']], [['N.º da Sorte', '']], [['Número da Sorte']]])(
  "Totoloto's refund row may be labelled %j",
  (labels) => {
    const refund = row([...labels, '99.570', 'Reembolso do valor da aposta de Totoloto']);
    const page = pageOf('totoloto').replace(/<ul class="colums"><li>Nº da Sorte.*/, refund);
    expect(read('totoloto', page).draw.prizes.at(-1)).toEqual({
      tier: 'lucky',
      winners: 99_570,
      amount: 0,
      refund: true,
    });
  },
);

test.each([
  ['PTM09893', 'stripped betMiddle', ['1.º Prémio', '1', '&euro; 1.000.000,00']],
  ['PTM 09893', 'betMiddle', ['1º Prémio', '1', '1.000.000 &euro;']],
  ['PTM&nbsp;09893', 'stripped', ['M1lhão', '1', '&euro;1.000.000,00']],
])('M1lhão is read with the code %s and its prize under %s', (code, classes, cells) => {
  const titles = block('betHeader', [['Prémio', 'Vencedores', 'Valor']]);
  const page = `${HEADING}<ul><li id="code_m1">${code}</li></ul>${titles}${block(classes, [cells])}`;
  expect(read('milhao', page).draw).toMatchObject({
    numbers: ['PTM09893'],
    prizes: [{ tier: '1', winners: 1, amount: 1_000_000 }],
  });
});

describe('Totobola', () => {
  const SIGNS = [...'12211122X12X1'];
  const FIXTURE = '1º Dezembro - Leixões';
  const numbered = (place, sign) => [`${place}. ${FIXTURE}`, sign];
  const thirteen = (cellsOf = numbered) => SIGNS.map((sign, index) => cellsOf(index + 1, sign));
  const readRows = (rows, after = '') =>
    read('totobola', HEADING + block('keyMiddle left', rows) + after).draw;

  test.each([
    [numbered, [`14. ${FIXTURE}`, '2']],
    [numbered, [`Super 14: ${FIXTURE}`, '2']],
    [numbered, [`14. ${FIXTURE} (Super 14)`, '2']],
    [(place, sign) => [`${place} - ${FIXTURE}`, sign.toLowerCase()], ['Super 14', FIXTURE, '2']],
    [(place, sign) => [place, FIXTURE, sign], ['S14', FIXTURE, '2']],
  ])('layout %# gives the results and their fixtures', (cellsOf, super14) => {
    const rows = [['Jogo', 'Resultado'], ...thirteen(cellsOf), ['Super 14'], super14];
    expect(readRows(rows)).toMatchObject({
      drawNumber: '41/2026',
      numbers: SIGNS,
      extras: ['2'],
      matches: Array(14).fill(FIXTURE),
    });
  });

  test('Super 14 may stand apart and have no fixture, or be missing', () => {
    const matches = Array(13).fill(FIXTURE);
    const apart = block('keyMiddle right', [['Super 14', 'X']]);
    expect(readRows(thirteen(), apart)).toMatchObject({ numbers: SIGNS, extras: ['X'], matches });
    expect(readRows(thirteen())).toMatchObject({ numbers: SIGNS, extras: [], matches });
  });

  test('a rank that does not fit its number of results is reported', () => {
    const page = pageOf('totobola').replace('12 Resultados', '13 Resultados');
    expect(read('totobola', page).prizeProblem).toContain('unclear which tier');
  });

  test('a Super 14 that has a prize and no result is reported', () => {
    const page = pageOf('totobola').replace(/(Super 14 .*<li>)[1X2]/, '$1Anulado');
    expect(read('totobola', page).prizeProblem).toBe('Super 14 has a prize but no result');
  });

  test.each([
    ['a cancelled match', thirteen().with(4, numbered(5, 'Anulado')), 'Anulado" has no clear'],
    ['all three signs', thirteen((place) => [...numbered(place, '1'), 'X', '2']), 'has no clear'],
    ['a lost match', [...thirteen().toSpliced(4, 1), numbered(14, '1')], 'not numbered in order'],
    ['twelve matches', thirteen().slice(0, 12), 'expected at least 13 results'],
  ])('a page with %s is refused', (_, rows, reason) => {
    expect(() => readRows(rows)).toThrow(reason);
  });
});
