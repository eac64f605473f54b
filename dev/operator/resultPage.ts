import { ordinalOf, yearOf, type PrizeTier } from '@sorte-perto/domain/draw';

import type { MadeUpDraw } from './madeUpDraws';
import { countWording, drawLabel, drawWord, eurosWording, keyWording, tierLabels } from './wording';

const TABLE_CLASSES: Record<number, string> = { 3: 'threecol', 4: 'fourcol', 5: 'customfiveCol' };

/** What the page's form posts to ask for `draw`. */
export const contestValue = ({ drawNumber }: MadeUpDraw): string =>
  `${(yearOf(drawNumber) % 100) * 1000 + ordinalOf(drawNumber)}.0`;

const row = (cells: string[]): string =>
  `<ul class="colums">${cells.map((cell) => `<li>${cell}</li>`).join('')}</ul>\n`;

const option = (draw: MadeUpDraw): string =>
  `<option value="${contestValue(draw)}">${drawLabel(draw)}</option>\n`;

function keySection(draw: MadeUpDraw): string {
  const { game, numbers, extras, matches } = draw;
  if (game === 'milhao') {
    return `<div class="betMiddle onecol"><ul><li id="code_m1">${keyWording(draw)}</li></ul></div>`;
  }
  if (game === 'totobola') {
    const rows = [...numbers, ...extras].map((sign, index) => {
      const place = index < numbers.length ? `${index + 1}.` : 'Super 14';
      return row([`${place} ${matches[index] ?? ''}`, sign]);
    });
    return `<div class="keyMiddle left">\n${rows.join('')}</div>`;
  }
  const asDrawn = keyWording({ ...draw, numbers: numbers.toReversed() });
  return `<div class="betMiddle twocol regPad">${row([keyWording(draw), asDrawn])}</div>`;
}

function prizeFigures({ winners, winnersPortugal, amount, refund }: PrizeTier): string[] {
  const counts = [winnersPortugal ?? [], winners].flat().map(countWording);
  if (refund) return [...counts, 'Reembolso do valor da aposta de Totoloto'];
  return [...counts, winners > 0 ? `\n  ${eurosWording(amount)}&nbsp;\n` : '(1)'];
}

function prizeSection({ game, prizes }: MadeUpDraw): string {
  const rows = prizes.map((prize) => [...tierLabels(game, prize), ...prizeFigures(prize)]);
  if (!rows[0]) return '';
  const columns = TABLE_CLASSES[rows[0].length];
  return `<div class="stripped betMiddle ${columns} regPad">\n${rows.map(row).join('')}</div>`;
}

const forecastSection = (forecast: number): string => `<div class="betMiddle twocol">
<ul class="noLine">
<li class="stronger">(1) Previsão 1º Prémio c / Jackpot</li>
<li class="stronger">${eurosWording(forecast)}</li>
</ul>
</div>`;

export const resultPage = (shown: MadeUpDraw, listed: MadeUpDraw[]): string => `<!DOCTYPE html>
<html lang="pt">
<head>
<meta http-equiv="Content-Type" content="text/html; charset=ISO-8859-1">
<title>Resultados inventados</title>
</head>
<body>
<div class="wrapper">
<form method="post">
<select name="selectContest">\n${listed.map(option).join('')}</select>
<button>Ver</button>
</form>
<span class="dataInfo">${drawWord(shown.game)}: ${drawLabel(shown)}<br>
Data do ${drawWord(shown.game)} - ${shown.drawDate.split('-').reverse().join('/')}</span>
${keySection(shown)}
${prizeSection(shown)}
${shown.nextJackpot && shown.prizes.length > 0 ? forecastSection(shown.nextJackpot) : ''}
</div>
</body>
</html>
`;
