const ACCENTED = 'áàâãäåéèêëíìîïóòôõöúùûüçñýÿ';
const PLAIN = 'aaaaaaeeeeiiiiooooouuuucnyy';
const ACCENT = new RegExp(`[${ACCENTED}]|[\\u0300-\\u036f]`, 'g');

/**
 * Lower case without accents, for comparing and sorting. A table does it because `normalize` and
 * `localeCompare` are very slow on Android.
 */
export const fold = (text: string): string =>
  text.toLowerCase().replace(ACCENT, (letter) => PLAIN.charAt(ACCENTED.indexOf(letter)));

/** The folded runs of letters and digits. */
export const foldedWords = (text: string): string[] => fold(text).match(/[a-z0-9]+/g) ?? [];

/** Orders days, timestamps and folded text. */
export const comparePlain = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** A copy in the order that a Portuguese reader expects: Águeda before Aveiro. */
export const sortedByName = <Item extends { name: string }>(items: readonly Item[]): Item[] =>
  items
    .map((item) => ({ item, folded: foldedWords(item.name).join(' ') }))
    .sort((a, b) => comparePlain(a.folded, b.folded))
    .map(({ item }) => item);
