import { fold } from '@sorte-perto/domain/fold';
import { distance } from 'fastest-levenshtein';
import { LRUCache } from 'lru-cache';

import { wordSet } from '../wordSet';

import { withDigits } from './numerals';

export interface Word {
  text: string;
  /** Equal for spellings that read alike: Sousa and Souza, Vítor and Victor. */
  sound: string;
  /** Written with a full stop, a raised letter or no vowel, as an abbreviation is. */
  isShortened: boolean;
}

export const LINK_WORDS = wordSet('a as o os e d de da do das dos');
/** What a shop is, as opposed to which one. */
export const TRADES = wordSet(`
  papelaria tabacaria livraria quiosque cafe cafetaria pastelaria padaria confeitaria snack bar
  restaurante cervejaria mercearia minimercado supermercado bazar casa loja agencia`);
const TITLES = wordSet('sao santa santo senhor senhora doutor dona dom companhia');

const SPELLINGS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/ch/g, 'x'],
  [/(?<![ln])h|[cp](?=[ct])/g, ''],
  [/c(?=[eiy])|z/g, 's'],
  [/qu|k/g, 'c'],
  [/y|(?<=a)e(?=s$)/g, 'i'],
  [/(?<=[aeiou])m(?![aeioum])/g, 'n'],
  [/o/g, 'u'],
  [/([a-z])\1/g, '$1'],
];
/** In shorter words one letter makes another name: Mar and Maré, Maria and Marta. */
const SHORTEST_WITH_SLIPPED_LETTER = 5;
const SHORTEST_WITH_WRONG_LETTER = 7;

export const isNumber = (text: string): boolean => /^\d/.test(text);

function readWord(token: string): Word {
  const text = token.replace(/^0+(?=\d)|\W$/, '');
  const sound = SPELLINGS.reduce((spelt, rule) => spelt.replace(...rule), text) || text;
  const isShortened = !isNumber(text) && (text !== token || !/[aeiouy]/.test(text));
  return { text, sound, isShortened };
}

/** A list uses the same few thousand words over and over. */
const KNOWN_WORDS = new LRUCache<string, Word>({ max: 20_000, memoMethod: readWord });

export const wordsOf = (written: string): Word[] =>
  (withDigits(fold(written)).match(/[a-z]+[.ªº]?|\d+/g) ?? []).map((token) =>
    KNOWN_WORDS.memo(token),
  );

/** "Pap" for Papelaria, "Mª" for Maria. Without its mark, "Mar" is a word of its own. */
function abbreviates(short: Word, { text }: Word): boolean {
  if (short.text[0] !== text[0] || TRADES.has(short.text)) return false;
  if (!short.isShortened && !TRADES.has(text) && !TITLES.has(text)) return false;
  let found = 0;
  for (const letter of text) if (letter === short.text[found]) found++;
  return found === short.text.length;
}

const sortedLetters = (text: string): string => [...text].sort().join('');

function isTypo({ sound: a }: Word, { sound: b }: Word): boolean {
  const length = Math.max(a.length, b.length);
  if (a[0] !== b[0] || length < SHORTEST_WITH_SLIPPED_LETTER) return false;
  const edits = distance(a, b);
  if (edits === 2) return sortedLetters(a) === sortedLetters(b);
  if (edits !== 1) return false;
  const isOtherGender = a.replace(/[au]$/, '') === b.replace(/[au]$/, '');
  return !isOtherGender && (a.length !== b.length || length >= SHORTEST_WITH_WRONG_LETTER);
}

const soundAlike = (a: Word, b: Word): boolean => a.sound === b.sound;

const isVariant = (a: Word, b: Word): boolean =>
  !isNumber(a.text) && (abbreviates(a, b) || abbreviates(b, a) || isTypo(a, b));

export const areSameWord = (a: Word, b: Word): boolean => soundAlike(a, b) || isVariant(a, b);

export interface WordComparison {
  shared: Word[];
  /** What one side adds to the other. Missing when each has a word that the other lacks. */
  added?: Word[];
}

/** Pairs words in any order, sure pairs first. */
export function compareWords(first: Word[], second: Word[]): WordComparison {
  const shared: Word[] = [];
  const restOfSecond = [...second];
  const takePairs = (words: Word[], isPair: (a: Word, b: Word) => boolean): Word[] =>
    words.filter((word) => {
      const partner = restOfSecond.findIndex((other) => isPair(word, other));
      if (partner >= 0) shared.push(...restOfSecond.splice(partner, 1));
      return partner < 0;
    });
  const restOfFirst = takePairs(takePairs(first, soundAlike), isVariant);
  if (restOfFirst.length && restOfSecond.length) return { shared };
  return { shared, added: [...restOfFirst, ...restOfSecond] };
}

/** The same for the same words, however they are spelt or ordered. */
export const soundKey = (words: Word[]): string =>
  words
    .map((word) => word.sound)
    .sort()
    .join(' ');
