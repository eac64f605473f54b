import { decodeText } from './decodeText';
import { LIST_LAYOUT, type ListRow } from './listLayout';
import { readCsv } from './readCsv';
import { readJson } from './readJson';
import { readListingPage } from './readListingPage';
import { isWorkbook, readWorkbook } from './readWorkbook';

const JSON_START = /^\s*(?:\{|\[\s*(?:[{[\]"]|null))/;
const MARKUP_START = /^\s*</;

/** The content decides the format: a URL has no extension, and a file's can be wrong. */
export async function readList(bytes: Buffer): Promise<ListRow[]> {
  if (isWorkbook(bytes)) return readWorkbook(bytes, LIST_LAYOUT);
  const text = decodeText(bytes);
  if (JSON_START.test(text)) return readJson(text);
  return MARKUP_START.test(text) ? readListingPage(text) : readCsv(text, LIST_LAYOUT);
}
