import { GAMES, SUPER_14_TIER, type GameId, type Tier } from '@sorte-perto/domain/games';

// These match labels without spaces or dots. `\D{0,3}` stands where an accented letter or `º`
// belongs, because a page with damaged accents has up to three characters in its place.

/** `1.º Prémio`, `1º`, `1st prize` */
const RANK = /^(\d+)(?:[º°]|\D{0,3}pr\D{0,3}mio|(?:st|nd|rd|th)(?:prize)?)$/;
/** `Nº da Sorte`, `Número da Sorte`, `lucky number` */
const LUCKY_NUMBER = /(?<=^|\+)1?(?:(?:n\D{0,3}(?:mero)?da)?sorte|lucky(?:number)?)$/;
/** `5+2`, `5 Números + 2 Estrelas`, `4 Números`. A bare `4` could as well be a rank. */
const HITS = /^(\d)(?=\D)(?:n\D{0,3}meros?|acertos?)?(?:\+(\d)(?:estrelas?)?)?$/;
const SUPER_14 = /super14/;
/** `13`, `12 Resultados certos`, `11 Acertos` */
const RESULTS = /^(1[1-4])(?:acertos|resultados(?:certos)?)?$/;
const MOST_RESULTS = 14;
/** `Prémio`, `M1lhão` */
const ONLY_PRIZE = /^pr\D{0,3}mio$|m[1i]lh\D{0,3}o$/;

const compact = (label: string): string => label.toLowerCase().replace(/[\s.]/g, '');

/** Whether `label` could open a row of some game's prize table. */
export const looksLikeTier = (label: string): boolean =>
  [RANK, SUPER_14, LUCKY_NUMBER].some((spelling) => spelling.test(compact(label)));

function tierByHits(tiers: readonly Tier[], label: string): string | undefined {
  const spelling = compact(label).replace(LUCKY_NUMBER, (_, at: number) => (at ? '1' : '0+1'));
  const [, numbers, extras = '0'] = HITS.exec(spelling) ?? [];
  if (!numbers) return undefined;
  const fits = ({ hits }: Tier): boolean =>
    !!hits && (hits.numbers ?? 0) === Number(numbers) && (hits.extras ?? 0) === Number(extras);
  return tiers.find(fits)?.id ?? label;
}

/**
 * The id of the tier that `label` spells. A rank or hits that the game does not pay give the label
 * back, for validation to refuse by name. Any other text gives `undefined`.
 */
export function spelledTier(game: GameId, label: string): string | undefined {
  const { tiers, key } = GAMES[game];
  if (tiers.some(({ id }) => id === label)) return label;

  const spelling = compact(label);
  if (SUPER_14.test(spelling)) return tiers.find(({ id }) => id === SUPER_14_TIER)?.id ?? label;
  if (tiers.length === 1 && ONLY_PRIZE.test(spelling)) return tiers[0]?.id;

  const [, results] = RESULTS.exec(spelling) ?? [];
  if (results && key.kind === 'signs') return tiers[MOST_RESULTS - Number(results)]?.id;

  const [, rank] = RANK.exec(spelling) ?? [];
  if (!rank) return tierByHits(tiers, label);
  // Super 14 stands above the ranks: Totobola's first prize is for 13 results.
  return tiers.filter(({ id }) => id !== SUPER_14_TIER)[Number(rank) - 1]?.id ?? label;
}
