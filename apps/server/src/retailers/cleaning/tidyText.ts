/** With the escapes that some exports write out in full, as a backslash and a letter. */
const LINE_BREAK = /[\r\n]|\\[rn]/g;
const UNTIDY_SPACE = /(?:[\s\p{Cc}]|\\[rnt]){2,}|[^\S ]|\p{Cc}|\\[rnt]/gu;
/** Zero-width marks and halves of a character. PostgreSQL refuses the latter. */
const INVISIBLE = /[\p{Cf}\p{Cs}]/gu;
const NO_VALUE = /^(?:[-–—?.]+|#?n\/[ad]|n\.[ad]\.?|nan?|null|none|#[a-z/0]+[!?])$/i;
/** How spreadsheets are told to keep a code as text: `="0101"` or `'0101`. */
const KEPT_AS_TEXT = /^(?:="(.*)"|'([\d+-].*))$/;

/** One line with single spaces. A mark for "no value" gives the empty string. */
export function tidyText(cell: string | undefined): string {
  if (!cell) return '';
  const text = cell.normalize().replace(INVISIBLE, '').replace(UNTIDY_SPACE, ' ').trim();
  return NO_VALUE.test(text) ? '' : text.replace(KEPT_AS_TEXT, '$1$2');
}

/** Lines, and the operator's `*`, become parts between commas. "Km 39,5" stays a number. */
export const tidyAddress = (cell: string): string =>
  tidyText(cell.replace(LINE_BREAK, ', '))
    .split(/\*|(?<!\d),|,(?!\d)/)
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ');
