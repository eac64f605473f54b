import { fold } from '@sorte-perto/domain/fold';
import { diallablePhone } from '@sorte-perto/domain/phone';

import { wordingKeyOf } from '../identity/wordingKey';
import { placeRow } from '../placing/placeRow';
import type { PostcodeTable } from '../placing/PostcodeTable';
import type { ListRow } from '../reading/listLayout';
import type { Clues, ListedShop, RefusedRow, Remark } from '../shop';

import { findFault, salvageClues } from './faults';
import { readPostalAddress } from './postalAddress';
import { readableCase } from './readableCase';
import { readGames } from './readGames';
import { tidyText } from './tidyText';

/** A spreadsheet has rounded the id into a number such as 5,99E+09, so it names no shop. */
const DESTROYED_ID = /^\d(?:[.,]\d+)?E\+\d+$/i;
const NO = /^(?:false|falso|no|n[aã]o|n|f|0|inac?tiv[eo])$/i;

export interface CleanedRows {
  listed: ListedShop[];
  refused: RefusedRow[];
  warnings: Remark[];
}

function readWording(fields: ListRow['fields']): Clues & { locality: string } {
  const { address, postcode, locality } = readPostalAddress(fields);
  return {
    sourceId: tidyText(fields.id).replace(DESTROYED_ID, ''),
    name: readableCase(tidyText(fields.name)),
    address,
    postcode,
    locality,
    phone: diallablePhone(tidyText(fields.phone)) ?? diallablePhone(tidyText(fields.otherPhone)),
  };
}

/** The official name restores the accents that capitals often lack. */
const spellLocality = (locality: string, seatName: string): string =>
  fold(locality) === fold(seatName) ? seatName : locality;

function cleanRow(
  row: ListRow,
  postcodes: PostcodeTable,
  warn: (reason: string) => void,
): ListedShop | RefusedRow {
  const { where, fields, damage } = row;
  const wording = readWording(fields);
  const { sourceId, name, address, postcode, locality, phone } = wording;
  const refuse = (reason: string): RefusedRow => ({
    where,
    reason,
    clues: salvageClues(wording, row),
  });

  const fault = damage?.reason ?? findFault(wording, fields);
  if (fault) return refuse(fault);
  const place = placeRow(fields, wording, postcodes, warn);
  if (!place) return refuse(`no known municipality, and postcode ${postcode} names none`);
  if (!phone && tidyText(fields.phone))
    warn('loaded without a phone: its number is a fax, a premium line or invalid');

  const { seat, point, precision } = place;
  const details = {
    name,
    address,
    postcode,
    locality: spellLocality(locality || seat.name, seat.name),
    municipalityCode: seat.code,
    districtCode: seat.districtCode,
    lat: point.lat,
    lng: point.lng,
    precision,
    phone,
    games: readGames(fields.games),
    active: !NO.test(tidyText(fields.active)),
  };
  return { where, sourceId, wordingKey: wordingKeyOf(details), details };
}

export function cleanRows(rows: ListRow[], postcodes: PostcodeTable): CleanedRows {
  const cleaned: CleanedRows = { listed: [], refused: [], warnings: [] };
  for (const row of rows) {
    const { where } = row;
    const result = cleanRow(row, postcodes, (reason) => cleaned.warnings.push({ where, reason }));
    if ('details' in result) cleaned.listed.push(result);
    else cleaned.refused.push(result);
  }
  return cleaned;
}
