import { foldedWords } from '@sorte-perto/domain/fold';

import { wordSet } from '../wordSet';

import { compareWords, LINK_WORDS, TRADES, wordsOf, type Word } from './words';

export interface Name {
  /** Without spaces, since "Snack Bar" is also "Snackbar". */
  letters: string;
  words: Word[];
}

const COMPANY_FORMS = wordSet('lda ld ltda limitada unipessoal unip soc sociedade');
const PUBLIC_COMPANY = /[ ,]S\.? ?A\.?$/;

export function readName(name: string): Name {
  const all = wordsOf(name.replace(PUBLIC_COMPANY, '')).filter(
    ({ text }) => !COMPANY_FORMS.has(text),
  );
  return {
    letters: all.map(({ text }) => text).join('') || name,
    // At the end, "A" is no article: it tells "Quiosque A" from "Quiosque B".
    words: all.filter(({ text }, index) => !LINK_WORDS.has(text) || index === all.length - 1),
  };
}

/** 0 for different names, and more the closer that two spellings of one name are. */
export function nameLikeness(a: Name, b: Name, locality: string): number {
  if (a.letters === b.letters) return 3;
  const { shared, added } = compareWords(a.words, b.words);
  if (!added || !shared.length) return 0;
  if (!added.length) return 2;
  // "Papelaria Sol" can become "Papelaria e Tabacaria Sol de Braga", but not "Papelaria Sol II".
  const town = foldedWords(locality);
  const addsLittle = added.every(({ text }) => TRADES.has(text) || town.includes(text));
  return addsLittle && shared.some(({ text }) => !TRADES.has(text)) ? 1 : 0;
}
