import { newestFirst } from '@sorte-perto/domain/draw';

import type { MadeUpDraw } from './madeUpDraws';
import { drawWord, keyWording, SITE_GAMES } from './wording';

const item = (title: string, draw: MadeUpDraw): string => `<item>
<title>${title}</title>
<description>&lt;b&gt;${drawWord(draw.game)} nº ${draw.drawNumber}&lt;/b&gt;: ${keyWording(draw)}</description>
</item>
`;

export function resultsFeed(draws: MadeUpDraw[]): string {
  const inOrder = draws.toSorted(newestFirst);
  const items = SITE_GAMES.map(({ game, title }) => {
    const newest = inOrder.find((draw) => draw.game === game);
    if (!newest) return '';
    if (game !== 'totobola') return item(title, newest);
    // As in the real feed, another contest has the same number and its own key.
    const extra = { ...newest, numbers: newest.numbers.map((sign) => (sign === '1' ? '2' : '1')) };
    return item(title, newest) + item(`${title} Extra`, extra);
  });
  return `<?xml version="1.0" encoding="iso-8859-1"?>
<rss version="2.0"><channel>
<title>Resultados inventados</title>
${items.join('')}</channel></rss>
`;
}
