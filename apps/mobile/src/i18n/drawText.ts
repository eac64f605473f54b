import { drawDayFrom } from '@sorte-perto/domain/calendar';
import { addDays } from '@sorte-perto/domain/days';
import type { Draw, DrawnKey, PrizeTier } from '@sorte-perto/domain/draw';
import { CANCELLED_MATCH, GAMES, SUPER_14_TIER, type GameId } from '@sorte-perto/domain/games';

import type { Wording } from './wording';

/** A label and its value, as a card shows them side by side. */
export interface Fact {
  label: string;
  value: string;
}

export const factText = ({ label, value }: Fact): string => `${label}: ${value}`;

/** A key as the operator prints it. */
export function keyText(game: GameId, { numbers, extras }: DrawnKey): string {
  const shape = GAMES[game].key;
  if (shape.kind === 'code') return numbers.join('').replace(/\d/, ' $&');
  if (shape.kind === 'digits') return numbers.join('');
  return [numbers, extras]
    .filter((part) => part.length > 0)
    .map((part) => (shape.kind === 'balls' ? part.map(Number) : part).join(' '))
    .join(' + ');
}

export const spokenSign = ({ t }: Wording, sign: string): string =>
  sign === CANCELLED_MATCH ? t('results.cancelled') : sign;

/** A key as one sentence, for screen readers. */
export function spokenKey(wording: Wording, game: GameId, key: DrawnKey): string {
  const { t, list } = wording;
  const shape = GAMES[game].key;
  const parts =
    shape.kind === 'balls'
      ? [
          { name: t('keyParts.numbers'), values: key.numbers.map(Number) },
          { name: t(`keyParts.${shape.extraKind}`), values: key.extras.map(Number) },
        ]
      : [
          {
            name: t(`keyParts.${shape.kind}`),
            values: shape.kind === 'code' ? [...key.numbers.join('')] : key.numbers,
          },
          { name: t('keyParts.super14'), values: key.extras },
        ];
  return parts
    .filter(({ values }) => values.length > 0)
    .map(
      ({ name, values }) =>
        `${name}: ${list(values.map((value) => spokenSign(wording, `${value}`)))}`,
    )
    .join('; ');
}

export function drawTitle({ t }: Wording, { game, drawNumber: number }: Draw): string {
  const isContest = GAMES[game].key.kind === 'signs';
  return t(isContest ? 'results.contestNumber' : 'results.drawNumber', { number });
}

export function tierName({ t, ordinal }: Wording, game: GameId, tierId: string): string {
  const { key: shape, tiers } = GAMES[game];
  const tier = tiers.find(({ id }) => id === tierId);
  if (!tier) return tierId;
  if (tierId === SUPER_14_TIER) return t('keyParts.super14');
  if (!tier.hits || shape.kind !== 'balls') return t('tiers.ranked', { rank: ordinal(+tierId) });
  const { numbers, extras } = tier.hits;
  const extrasName = (count: number): string =>
    shape.extraKind === 'star' ? t('tiers.stars', { count }) : t('keyParts.lucky');
  return [numbers && t('tiers.numbers', { count: numbers }), extras && extrasName(extras)]
    .filter(Boolean)
    .join(' + ');
}

/** A missing figure is said in words, never as €0. */
const knownEuros = ({ t, euros }: Wording, amount: number | null): string =>
  amount ? euros(amount) : t('results.notAvailable');

export function prizeAmount(wording: Wording, prize: PrizeTier): string {
  if (prize.winners === 0) return wording.t('results.noWinners');
  return prize.refund ? wording.t('results.refund') : knownEuros(wording, prize.amount);
}

function jackpotFact(wording: Wording, draw: Draw): Fact {
  const { t, ordinal } = wording;
  const { rollsOver } = GAMES[draw.game];
  return {
    label: rollsOver ? t('results.jackpot') : t('tiers.ranked', { rank: ordinal(1) }),
    value: knownEuros(wording, draw.jackpot),
  };
}

export const drawHeading = (wording: Wording, draw: Draw): string =>
  `${wording.t(`games.${draw.game}`)} · ${drawTitle(wording, draw)}\n${wording.day(draw.drawDate, 'full')}`;

export function sharedDrawText(wording: Wording, draw: Draw): string {
  const { t } = wording;
  const prizes = draw.prizes.map(
    (prize) => `${tierName(wording, draw.game, prize.tier)}: ${prizeAmount(wording, prize)}`,
  );
  return [
    drawHeading(wording, draw),
    keyText(draw.game, draw),
    ...([...draw.numbers, ...draw.extras].includes(CANCELLED_MATCH)
      ? [`${CANCELLED_MATCH} ${t('results.cancelled')}`]
      : []),
    ...(draw.correctedAt ? [t('results.corrected')] : []),
    factText(jackpotFact(wording, draw)),
    '',
    ...(prizes.length > 0 ? prizes : [t('results.prizesPending')]),
    '',
    t('results.officialOnly'),
  ].join('\n');
}

/** The figures beside a draw's key. */
export function drawFacts(wording: Wording, draw: Draw): Fact[] {
  const [super14] = GAMES[draw.game].key.kind === 'signs' ? draw.extras : [];
  return [
    ...(super14 ? [{ label: wording.t('keyParts.super14'), value: super14 }] : []),
    jackpotFact(wording, draw),
  ];
}

/** The draw that follows `draw`. Its forecast is given with its day, so it cannot mislead. */
export function nextDrawFacts({ t, day, euros }: Wording, draw: Draw): Fact[] {
  const { game, drawDate, nextJackpot } = draw;
  const next = GAMES[game].calendar.kind !== 'irregular' && drawDayFrom(game, addDays(drawDate, 1));
  return [
    ...(next ? [{ label: t('results.nextDraw'), value: day(next, 'short') }] : []),
    ...(nextJackpot ? [{ label: t('results.nextJackpot'), value: euros(nextJackpot) }] : []),
  ];
}
