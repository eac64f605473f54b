import { diallablePhone } from '@sorte-perto/domain/phone';

import type { ListRow } from '../reading/listLayout';
import type { Clues } from '../shop';

import type { PostalAddress } from './postalAddress';
import { tidyText } from './tidyText';

/** Over twice the longest real address. Every phone downloads and stores these. */
const LONGEST_TEXT = 300;
const TEXT_FIELDS = ['sourceId', 'name', 'address', 'locality'] as const;
const LONGEST_QUOTE = 40;
/** A lost letter, or UTF-8 that was opened as Windows-1252 and saved again: "CafÃ©". */
const GARBLED_ACCENT = /\ufffd|Ã[¡¢£§©ª³µº‡‰ƒ]/;
const POSTCODE_ANYWHERE = /\b\d{4}-\d{3}\b/;

const hasWords = (text: string): boolean => /[\p{L}\d]/u.test(text);

/** Why the row cannot be a shop, if it cannot. */
export function findFault(
  wording: Clues & PostalAddress,
  fields: ListRow['fields'],
): string | undefined {
  if (!hasWords(wording.name)) return 'no name';
  if (!hasWords(wording.address)) return 'no address';
  if (!wording.postcode) {
    const written = tidyText(fields.postcode).slice(0, LONGEST_QUOTE);
    return written ? `"${written}" is not a postcode` : 'no postcode';
  }
  if (GARBLED_ACCENT.test(wording.name + wording.address)) {
    return 'its accents were garbled by an earlier save in the wrong encoding';
  }
  const tooLong = TEXT_FIELDS.find((field) => wording[field].length > LONGEST_TEXT);
  return tooLong && `its ${tooLong.replace('sourceId', 'id')} passes ${LONGEST_TEXT} characters`;
}

/** Where cells have slid sideways, a postcode and a phone can still be told by their shape. */
export function salvageClues(clues: Clues, { fields, damage }: ListRow): Clues {
  const wholeRow = (damage?.cells ?? Object.values(fields)).join(' / ');
  const legible = (text: string): string => (GARBLED_ACCENT.test(text) ? '' : text);
  return {
    sourceId: clues.sourceId,
    name: legible(clues.name).slice(0, LONGEST_TEXT),
    address: legible(clues.address).slice(0, LONGEST_TEXT),
    postcode: POSTCODE_ANYWHERE.exec(wholeRow)?.[0] ?? clues.postcode,
    phone: clues.phone ?? diallablePhone(wholeRow),
  };
}
