/** Nine digits in the usual groupings, with or without Portugal's prefix. */
const NUMBER = /(?:^|[^\d+])(?:\(?(?:\+|00)? ?351\)?[ .-]*)?((?:\d\)?[ .-]?){8}\d)(?!\d)/g;
/** Fixed, mobile, nomadic, free and shared-cost lines. Premium ranges start with 6 or 7. */
const CALLABLE = /^(?:2[1-9]|9[1236]|30|80[08])/;
const FOREIGN_NUMBER = /(?:\+|(?:^|[/;,:])\s*00)(?!\s*351)[\d .-]+/g;
/** "Tel/Fax" is a line that someone answers. "Telefax" is not. */
const SHARED_WITH_FAX = /te?l[a-z]*\.?(?: ?[/&-] ?| e )fax/gi;
const FAX_LABELLED_AFTER = /(?:\d\)?[ .-]?){9}[ (-]*fax(?= ?(?:[)/;,]|$))/gi;
/** The label holds up to the next label, or to a mobile number, which is never a fax. */
const FAX_LABELLED_BEFORE =
  /(?:fax|\bf:).*?(?=\b(?:te?l|t:|m[oó][vb]|phone)|(?:[/;,]| -) ?(?:\+351 ?)?9|$)/gi;
/** A spreadsheet took the number for an amount. */
const WITH_THOUSANDS_COMMAS = /\b(?:351,)?(\d{3}),(\d{3}),(\d{3})\b/g;

/** The first number in `text` that a player can call, as +351 and nine digits. */
export function diallablePhone(text: string | null): string | null {
  if (!text) return null;
  const candidates = text
    .replace(/\s+/g, ' ')
    .replace(/[‑–—]/g, '-')
    .replace(WITH_THOUSANDS_COMMAS, '$1$2$3')
    .replace(SHARED_WITH_FAX, 'tel')
    .replace(FAX_LABELLED_AFTER, '/')
    .replace(FAX_LABELLED_BEFORE, '/')
    .replace(FOREIGN_NUMBER, '/');
  for (const [, written = ''] of candidates.matchAll(NUMBER)) {
    const digits = written.replace(/\D/g, '');
    if (CALLABLE.test(digits)) return `+351${digits}`;
  }
  return null;
}
