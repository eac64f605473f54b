import { wordSet } from '../wordSet';

import { isNumber, LINK_WORDS, wordsOf, type Word } from './words';

export interface Address {
  /** The street's own name, without "Rua" and the like. */
  street: Word[];
  /** Every number, the letter of "12 A" or "Loja B", and the side of a road or station. */
  door: Word[];
}

const UNITS = wordSet('loja lj lote lt bloco bl porta fracao');
const SIDES = wordSet('norte sul este oeste nascente poente');
const GENERIC_WORDS = wordSet(`
  rua av ave avda avenida lg lgo largo pc pca pr praca pct praceta tv trav travessa al alameda
  cc calc calcada bc beco est estr estrada en nac nacional urb urbanizacao ed edif edificio
  lug lugar sitio no nr num numero sn km rc res chao andar piso dt dto direito esq esquerdo`);
/** "R/C", "S/N" and "12 a 14" hold no door letter. */
const NOT_DOOR_LETTERS = /\b[rs] ?\/ ?[cn]\b|(?<=\d) [ae] (?=\d+(?:[ ,]|$))/gi;

function isDoor({ text }: Word, previous: Word | undefined): boolean {
  if (isNumber(text) || SIDES.has(text)) return true;
  return (
    /^[a-h]$/.test(text) && !!previous && (isNumber(previous.text) || UNITS.has(previous.text))
  );
}

const namesStreet = ({ text }: Word): boolean =>
  text.length > 1 &&
  !isNumber(text) &&
  ![GENERIC_WORDS, UNITS, LINK_WORDS].some((set) => set.has(text));

export function readAddress(address: string): Address {
  const words = wordsOf(address.replace(NOT_DOOR_LETTERS, ' '));
  return {
    street: words.filter(namesStreet),
    door: words.filter((word, index) => isDoor(word, words[index - 1])),
  };
}
