import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';

import { Refusal } from '../../Refusal';

const ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];
const SAMPLE_BYTES = 32 * 1024;

export function decodeText(bytes: Buffer): string {
  // The sample holds the first accent, which can come late in a list typed in capitals.
  const firstAccent = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const sample = bytes.subarray(firstAccent - (firstAccent % (SAMPLE_BYTES / 2)));
  const { encoding } = chardet.detect(sample, {
    includeEncodings: ENCODINGS,
    maxBytes: SAMPLE_BYTES,
  });
  if (!encoding) throw new Refusal('it is neither text nor XLSX. Save it as XLSX or CSV.');
  return decode(bytes, encoding);
}
