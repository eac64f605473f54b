import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';

import { Refusal } from '../../Refusal';

const includeEncodings = ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];

export function decodeText(bytes: Buffer): string {
  // The whole file counts: in a list typed in capitals, the first accent can come late.
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length || 1 });
  if (!encoding) throw new Refusal('it is neither text nor XLSX. Save it as XLSX or CSV.');
  return decode(bytes, encoding);
}
