import { wordSet } from '../wordSet';

const WORD = /[\p{L}\d]+/gu;
const PARTICLES = wordSet('de da do das dos em na no nas nos ao aos à às com para por sob sobre');
const ARTICLES = wordSet('a o as os');
const ACRONYMS = wordSet('EN IC IP SA EDP');
/** Any other word with no vowel is taken for initials. */
const VOWELLESS_ABBREVIATIONS = wordSet(
  'DR SR ST LG LT LJ KM PÇ PC PR PCT TV TRV CÇ BC BL BR DT QT LD',
);
const ROMAN_NUMERAL = /^X{0,3}(?:IX|IV|V?I{0,3})$/;
/** Typed in small letters even in a list of capitals. */
const DOOR_MARKS = /\bn\.?[º°]|\b(?:r\/c|s\/n)\b/g;
const NO_VOWEL = /^[B-DF-HJ-NP-TV-XZÇ]+$/;

const capitalised = (word: string): string => word.charAt(0) + word.slice(1).toLowerCase();

function staysInCapitals(word: string): boolean {
  if (/\d/.test(word) || ACRONYMS.has(word) || ROMAN_NUMERAL.test(word)) return true;
  return NO_VOWEL.test(word) && !VOWELLESS_ABBREVIATIONS.has(word);
}

/** Whether the word only links two others, as in "Pão e Vinho" or "Montemor-o-Novo". */
function isLink(word: string, before: string, after: string): boolean {
  if (before.endsWith('-') && after.startsWith('-'))
    return ARTICLES.has(word) || PARTICLES.has(word);
  if (word === 's') return before.endsWith("'");
  if (!/[\p{L}\d.] $|\.$/u.test(before)) return false;
  if (word === 'd') return after.startsWith("'");
  return (word === 'e' || PARTICLES.has(word)) && after.startsWith(' ');
}

/** Rewrites text that is all in capitals. Mixed case is its author's choice, and stays. */
export function readableCase(written: string): string {
  const text = written.replace(/[´`’]/g, "'");
  if (/\p{Ll}/u.test(text.replace(DOOR_MARKS, ''))) return text;
  return text.replace(WORD, (word, at: number) => {
    const lowered = word.toLowerCase();
    const before = text.slice(Math.max(0, at - 2), at);
    if (isLink(lowered, before, text.charAt(at + word.length))) return lowered;
    return staysInCapitals(word) ? word : capitalised(word);
  });
}
