import { foldedWords } from '@sorte-perto/domain/fold';

/** A word, then its usual abbreviations. */
const SPELLINGS = [
  'rua r',
  'avenida av avda',
  'largo lg lgo',
  'praca pc pca pr',
  'praceta pct',
  'travessa tv trav',
  'estrada est estr',
  'alameda al',
  'calcada cc calc',
  'bairro br',
  'urbanizacao urb',
  'vila v',
  'sao s',
  'santo s st sto',
  'santa s st sta',
  'senhora sra',
  'dom d',
  'dona d',
  'doutor dr',
  'engenheiro eng',
  'professor prof',
];

const OTHER_SPELLINGS = new Map<string, string>();
for (const group of SPELLINGS) {
  for (const word of group.split(' ')) {
    OTHER_SPELLINGS.set(word, `${OTHER_SPELLINGS.get(word) ?? ''} ${group}`.trim());
  }
}

const ABBREVIATIONS = new Set(SPELLINGS.flatMap((group) => group.split(' ').slice(1)));

/** Lists and people put these in or leave them out at will. */
const LINKING_WORDS = new Set(['de', 'da', 'do', 'das', 'dos', 'e']);

/** What a query is matched against: every folded word, in all its spellings, between spaces. */
export function searchableText(text: string): string {
  return ` ${foldedWords(text)
    .map((word) => OTHER_SPELLINGS.get(word) ?? word)
    .join(' ')} `;
}

/** The pieces that a searchable text must all contain. Each is the start of a word. */
export function searchTerms(query: string): string[] {
  const postcodesJoined = query.replace(/\b(\d{4})(?:\s*-\s*| (?=\d{3}\b))/g, '$1');
  const words = foldedWords(postcodesJoined);
  const telling = words.filter((word) => !LINKING_WORDS.has(word));
  const stillTyping = /[.\s]$/.test(query) ? null : words[words.length - 1];
  return (telling.length > 0 ? telling : words).map((word) =>
    ABBREVIATIONS.has(word) && word !== stillTyping ? ` ${word} ` : ` ${word}`,
  );
}
