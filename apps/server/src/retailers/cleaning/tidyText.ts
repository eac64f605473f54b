/** With the escapes that some exports write out in full, as a backslash and a letter. */
const LINE_BREAK = /[\r\n]|\\[rn]/g;
const SPACE = /(?:[\s\p{Cc}]|\\[rnt])+/gu;
/** Zero-width marks, but for the one that joins emoji, and halves of a character. */
const INVISIBLE = /(?!\u200d)[\p{Cf}\p{Cs}]/gu;
const NO_VALUE = /^(?:[-–—?.]+|#?n\/[ad]|n\.[ad]\.?|nan?|null|none|#[a-z/0]+[!?])$/i;
/** How spreadsheets are told to keep a code as text: `="0101"` or `'0101`. */
const KEPT_AS_TEXT = /^(?:="(.*)"|'([\d+-].*))$/;
/** Most cells are plain Portuguese text, and passing them by makes cleaning much quicker. */
const NEEDS_WORK = /[^ -[\]-~ªºÀ-ÿ]| {2}|^[ =']| $/;
/** Beyond any text that we accept. It keeps the patterns quick on a cell that holds a whole page. */
const MOST_CHARACTERS_READ = 500;

function tidy(cell: string): string {
  const text = cell.normalize().replace(INVISIBLE, '').replace(SPACE, ' ');
  return text.trim().replace(KEPT_AS_TEXT, '$1$2');
}

/** One line with single spaces. A mark for "no value" gives the empty string. */
export function tidyText(cell: string | undefined): string {
  if (!cell) return '';
  const text = (NEEDS_WORK.test(cell) ? tidy(cell) : cell).slice(0, MOST_CHARACTERS_READ);
  return NO_VALUE.test(text) ? '' : text;
}

/** Lines, and the operator's `*`, become parts between commas. "Km 39,5" stays a number. */
export function tidyAddress(cell: string): string {
  return tidyText(cell.replace(LINE_BREAK, ', '))
    .split(/\*|(?<!\d),|,(?!\d)/)
    .map((part) => part.trim())
    .filter(Boolean)
    .join(', ');
}
