import { Refusal } from '../../Refusal';
import { readPostalAddress } from '../cleaning/postalAddress';
import { readPoint } from '../cleaning/readPoint';
import { tidyText } from '../cleaning/tidyText';
import { PostcodeTable, type PostcodePoint } from '../placing/PostcodeTable';
import { decodeText } from '../reading/decodeText';
import { MAX_POSTCODE_ROWS } from '../reading/limits';
import { LIST_LAYOUT } from '../reading/listLayout';
import { readCsv } from '../reading/readCsv';
import { isWorkbook, readWorkbook } from '../reading/readWorkbook';
import type { Layout } from '../reading/table';

import { readDocument } from './readDocument';

const { headings } = LIST_LAYOUT;
const LAYOUT: Layout<'postcode' | 'postcodeEnding' | 'lat' | 'lng'> = {
  headings: {
    postcode: headings.postcode,
    postcodeEnding: headings.postcodeEnding,
    lat: headings.lat,
    lng: headings.lng,
  },
  required: ['postcode', 'lat', 'lng'],
  maxRows: MAX_POSTCODE_ROWS,
};

/** Real tables also hold street names and blanks where a postcode should be. Those are left out. */
async function readPoints(bytes: Buffer): Promise<PostcodePoint[]> {
  const rows = isWorkbook(bytes)
    ? await readWorkbook(bytes, LAYOUT)
    : readCsv(decodeText(bytes), LAYOUT);
  const points = rows.flatMap(({ fields, damage }) => {
    const { postcode } = readPostalAddress(fields);
    const point = readPoint(tidyText(fields.lat), tidyText(fields.lng));
    return postcode && point && !damage ? { postcode, lat: point.lat, lng: point.lng } : [];
  });
  if (!points.length) {
    throw new Refusal(`${rows[0]?.damage?.reason ?? 'no row has a postcode with coordinates'}.`);
  }
  return points;
}

export async function readPostcodeTable(location: string | undefined): Promise<PostcodeTable> {
  const points = location ? await readDocument('POSTCODES_SOURCE', { location }, readPoints) : [];
  return new PostcodeTable(points);
}
