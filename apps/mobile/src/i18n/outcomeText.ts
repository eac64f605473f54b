import { countBets } from '@sorte-perto/domain/bets';
import { isWin, type Outcome, type Win } from '@sorte-perto/domain/checkKeys';
import { lastClaimDay, payoutPlace, splitAmong, toCents } from '@sorte-perto/domain/payout';
import type { SavedKey } from '@sorte-perto/domain/savedKey';

import { drawHeading, factText, keyText, tierName, type Fact } from './drawText';
import type { Wording } from './wording';

export const keyName = ({ t }: Wording, key: SavedKey): string =>
  key.name || t(`games.${key.game}`);

function wonText({ t, euros }: Wording, wins: Win[]): string {
  let cents = 0;
  for (const { total } of wins) {
    if (!total) return t('outcomes.wonPending');
    cents += toCents(total.gross);
  }
  return t('outcomes.won', { amount: euros(cents / 100) });
}

export const outcomeText = (wording: Wording, outcome: Outcome): string =>
  isWin(outcome) ? wonText(wording, [outcome]) : wording.t(`outcomes.${outcome.state}`);

export const datedOutcomeText = (wording: Wording, outcome: Outcome): string =>
  `${wording.day(outcome.day, 'short')} · ${outcomeText(wording, outcome)}`;

/** After an extra draw, a code still has its monthly one to come. */
function noPrizeText({ t, day }: Wording, outcomes: Outcome[]): string {
  const until = outcomes.find((each) => !each.play.weekdays && each.play.until !== each.day)?.play
    .until;
  return until ? t('outcomes.stillInPlay', { day: day(until, 'short') }) : t('outcomes.noPrize');
}

/** How all the player's keys did in one stored draw; null when none took part. */
export function outcomeSummary(wording: Wording, outcomes: Outcome[]): string | null {
  if (outcomes.length === 0) return null;
  const wins = outcomes.filter(isWin);
  const outcome = wins.length > 0 ? wonText(wording, wins) : noPrizeText(wording, outcomes);
  return wording.t('outcomes.yours', { count: outcomes.length, outcome });
}

function whenPlayed({ t, day, weekday, list }: Wording, { play }: SavedKey): string {
  const { from, until, weekdays } = play;
  if (!weekdays) return t('keys.singleDraw', { day: day(until ?? from, 'date') });
  if (until) return t('keys.stopped', { until: day(until, 'date') });
  return t('keys.standing', { weekdays: list(weekdays.map(weekday)), from: day(from, 'date') });
}

export function keyTerms(wording: Wording, key: SavedKey): string {
  const { t } = wording;
  const bets = countBets(key.game, key.play);
  return [
    key.name && t(`games.${key.game}`),
    whenPlayed(wording, key),
    bets > 1 && t('keys.bets', { count: bets }),
    key.play.groupSize > 1 && t('keys.group', { count: key.play.groupSize }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The tiers won, the totals, each person's share and the deadline. */
export function winFacts(wording: Wording, { lines, total, play, draw }: Win): Fact[] {
  const { t, euros, day, list } = wording;
  const facts = lines.map(({ tier, bets, each }) => ({
    label: tierName(wording, draw.game, tier.id),
    value: `${bets > 1 ? `${bets} × ` : ''}${each ? euros(each) : t('wins.amountPending')}`,
  }));
  if (total && (lines.length > 1 || lines[0]?.bets !== 1)) {
    facts.push({ label: t('wins.gross'), value: euros(total.gross) });
  }
  if (total) {
    facts.push(
      total.net === total.gross
        ? { label: t('wins.duty'), value: t('wins.noDuty') }
        : { label: t('wins.net'), value: euros(total.net) },
    );
  }
  if (total && play.groupSize > 1) {
    const shares = splitAmong(total.net, play.groupSize).map((share) =>
      t('wins.share', { count: share.people, amount: euros(share.euros) }),
    );
    facts.push({ label: t('keys.group', { count: play.groupSize }), value: list(shares) });
  }
  facts.push({ label: t('results.claimBy'), value: day(lastClaimDay(draw.drawDate), 'date') });
  return facts;
}

export function sharedWinText(wording: Wording, win: Win): string {
  const { t } = wording;
  const { key, play, draw, total } = win;
  return [
    `${keyName(wording, key)}: ${outcomeText(wording, win)}`,
    drawHeading(wording, draw),
    t('wins.played', { key: keyText(draw.game, play) }),
    t('wins.drawn', { key: keyText(draw.game, draw) }),
    '',
    ...winFacts(wording, win).map(factText),
    ...(total ? [t(`wins.where.${payoutPlace(total.gross)}`)] : []),
    '',
    t('results.officialOnly'),
  ].join('\n');
}
