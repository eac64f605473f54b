import { outcomesInDraw } from '@sorte-perto/domain/checkKeys';
import { newestFirst, type Draw } from '@sorte-perto/domain/draw';
import type { GameId } from '@sorte-perto/domain/games';
import type { SavedKey } from '@sorte-perto/domain/savedKey';

import { paths } from '@/config/paths';
import { keyText } from '@/i18n/drawText';
import { outcomeSummary } from '@/i18n/outcomeText';
import type { Wording } from '@/i18n/wording';

import type { SystemAlert } from './Notifier';

export const isSameDraw = (a: Draw, b: Draw): boolean =>
  a.game === b.game && a.drawNumber === b.drawNumber;

/** After days offline, a game's older results are history rather than news. */
export function newestOfEach(games: GameId[], draws: Draw[]): Draw[] {
  const sorted = [...draws].sort(newestFirst);
  return games.flatMap((game) => sorted.find((draw) => draw.game === game) ?? []);
}

export function resultAlert(
  wording: Wording,
  kind: 'published' | 'corrected',
  draw: Draw,
  keys: SavedKey[],
): SystemAlert {
  const { t, day } = wording;
  const ownOutcome = outcomeSummary(wording, outcomesInDraw(keys, draw));
  return {
    // One id a draw, so that a correction replaces the wrong alert.
    id: `result:${draw.id}`,
    channel: draw.game,
    title: t(`alerts.${kind}`, { game: t(`games.${draw.game}`), day: day(draw.drawDate, 'short') }),
    body: [keyText(draw.game, draw), ownOutcome].filter(Boolean).join('\n'),
    path: paths.draw(draw.id),
  };
}
