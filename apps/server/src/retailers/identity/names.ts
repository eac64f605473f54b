import { foldedWords } from '@sorte-perto/domain/fold';

import { wordSet } from '../wordSet';

import { areSameWord, compareWords, LINK_WORDS, TRADES, wordsOf, type Word } from './words';

export interface Name {
  /** Without spaces, since "Snack Bar" is also "Snackbar". */
  letters: string;
  words: Word[];
}

const COMPANY_FORMS = wordSet('lda ld ltda limitada unipessoal unip soc sociedade');
/** "S.A." and "L.da", whose full stops would split them into other words. */
const DOTTED_COMPANY_FORM = /(?:(?:, ?S\.?| S\.) ?A|\bL\.da)\.?$/i;

const isTrade = (...spellings: Word[]): boolean => spellings.some(({ text }) => TRADES.has(text));

export function readName(name: string): Name {
  const all = wordsOf(name.replace(DOTTED_COMPANY_FORM, '')).filter(
    ({ text }) => !COMPANY_FORMS.has(text),
  );
  return {
    letters: all.map(({ text }) => text).join('') || name,
    // At the end, "A" is no article: it tells "Quiosque A" from "Quiosque B".
    words: all.filter(({ text }, index) => !LINK_WORDS.has(text) || index === all.length - 1),
  };
}

/** The trade may move, but "Porto/Braga" and "Braga/Porto" are the two sides of a road. */
function keepOrder(a: Word[], b: Word[]): boolean {
  const [fewer, more] = a.length < b.length ? [a, b] : [b, a];
  let last = -1;
  return fewer.every((word) => {
    if (more.some((other) => isTrade(word, other) && areSameWord(word, other))) return true;
    last = more.findIndex((other, index) => index > last && areSameWord(word, other));
    return last >= 0;
  });
}

/** 0 for different names, and more the closer that two spellings of one name are. */
export function nameLikeness(a: Name, b: Name, locality: string): number {
  if (a.letters === b.letters) return 3;
  const { shared, added } = compareWords(a.words, b.words);
  if (!added || !shared.length || !keepOrder(a.words, b.words)) return 0;
  if (!added.length) return 2;
  // "Papelaria Sol" can become "Papelaria e Tabacaria Sol de Braga", but not "Papelaria Sol II".
  const optional = [...foldedWords(locality), 'sa'];
  const addsLittle = added.every((word) => isTrade(word) || optional.includes(word.text));
  return addsLittle && shared.some((word) => !isTrade(word)) ? 1 : 0;
}
