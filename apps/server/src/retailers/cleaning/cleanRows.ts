import { fold } from '@sorte-perto/domain/fold';
import { diallablePhone } from '@sorte-perto/domain/phone';

import { wordingKeyOf } from '../identity/wordingKey';
import { placeRow } from '../placing/placeRow';
import type { PostcodeTable } from '../placing/PostcodeTable';
import type { ListRow } from '../reading/listLayout';
import type { Clues, ListedShop, RefusedRow, Remark } from '../shop';

import { cluesOfDamagedRow, findFault } from './faults';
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
    phone: diallablePhone(`${tidyText(fields.phone)} / ${tidyText(fields.otherPhone)}`),
  };
}

export function cleanRows(rows: ListRow[], postcodes: PostcodeTable): CleanedRows {
  const cleaned: CleanedRows = { listed: [], refused: [], warnings: [] };

  function clean({ where, fields, damage }: ListRow): ListedShop | RefusedRow {
    const clues = readWording(fields);
    if (damage) {
      return { where, reason: damage.reason, clues: cluesOfDamagedRow(clues, damage.cells) };
    }
    const fault = findFault(clues, fields);
    if (fault) return { where, reason: fault, clues };

    const { sourceId, name, address, postcode, locality, phone } = clues;
    const warn = (reason: string): void => void cleaned.warnings.push({ where, reason });
    const place = placeRow(fields, clues, postcodes, warn);
    if (!place) {
      return { where, reason: `no known municipality, and postcode ${postcode} names none`, clues };
    }
    if (!phone && tidyText(fields.phone)) warn('no callable number in its phone cell');

    const { seat, point, precision } = place;
    const details = {
      name,
      address,
      postcode,
      // The official name restores the accents that capitals often lack.
      locality: !locality || fold(locality) === fold(seat.name) ? seat.name : locality,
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

  for (const row of rows) {
    const result = clean(row);
    if ('details' in result) cleaned.listed.push(result);
    else cleaned.refused.push(result);
  }
  return cleaned;
}
