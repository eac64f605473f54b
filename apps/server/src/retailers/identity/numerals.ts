const UNITS = 'um dois tres quatro cinco seis sete oito nove'.split(' ');
const TEENS = 'dez onze doze treze catorze quinze dezasseis dezassete dezoito dezanove'.split(' ');
/** As far as the dates that streets are named after. */
const IN_WORDS = [
  ...UNITS,
  ...TEENS,
  'vinte',
  ...UNITS.map((unit) => `vinte e ${unit}`),
  'trinta',
  'trinta e um',
];
/** As far as Pope João XXIII. */
const ROMAN =
  'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx xxi xxii xxiii';

const DIGITS = new Map(
  [IN_WORDS, ROMAN.split(' '), ['primeiro']].flatMap((numerals) =>
    numerals.map((numeral, index) => [numeral, String(index + 1)]),
  ),
);
/** Never a single letter, which is more often an initial: "V. N. Gaia". */
const CANDIDATE = new RegExp(`(?:vinte|trinta) e (?:${UNITS.join('|')})\\b|[a-z]{2,}`, 'g');

/** "vinte e cinco de abril" becomes "25 de abril", and "joao xxi" becomes "joao 21". */
export const withDigits = (folded: string): string =>
  folded.replace(CANDIDATE, (word) => DIGITS.get(word) ?? word);
