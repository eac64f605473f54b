import type { Point } from '@sorte-perto/domain/distance';
import { PRECISIONS, type Precision } from '@sorte-perto/domain/retailer';

import type { MunicipalitySeat } from '../../geography/municipalitySeats';
import { municipalityOfPostcode } from '../../geography/postcodePrefixes';
import type { PostalAddress } from '../cleaning/postalAddress';
import { readPoint, splitCoordinates } from '../cleaning/readPoint';
import { tidyText } from '../cleaning/tidyText';
import type { ListRow } from '../reading/listLayout';

import { isNearSeat, MAX_KM_FROM_SEAT } from './isNearSeat';
import type { PostcodeTable } from './PostcodeTable';
import { statedMunicipality } from './statedMunicipality';

interface Place {
  seat: MunicipalitySeat;
  point: Point;
  precision: Precision;
}

type Warn = (reason: string) => void;

function ownPoint(fields: ListRow['fields'], warn: Warn): Point | undefined {
  const [lat, lng = ''] = fields.lat
    ? [tidyText(fields.lat), tidyText(fields.lng)]
    : splitCoordinates(tidyText(fields.coordinates));
  const point = readPoint(lat, lng);
  if (lat && !point) warn(`coordinates "${lat}", "${lng}" passed over: not degrees`);
  return point;
}

/** Coordinates and a postcode that agree overrule a municipality that is far from both. */
function settleMunicipality(
  stated: MunicipalitySeat | undefined,
  { postcode, locality }: PostalAddress,
  point: Point | undefined,
  warn: Warn,
): MunicipalitySeat | undefined {
  if (stated && point && isNearSeat(point, stated)) return stated;
  const postal = municipalityOfPostcode(postcode, locality);
  if (!stated || !postal || isNearSeat(postal, stated)) return stated ?? postal;
  if (point && isNearSeat(point, postal)) {
    warn(`moved from ${stated.name} to ${postal.name}, where its coordinates and postcode are`);
    return postal;
  }
  warn(`kept in ${stated.name}, although postcode ${postcode} is in ${postal.name}`);
  return stated;
}

/** Nothing when the municipality is unknown. */
export function placeRow(
  fields: ListRow['fields'],
  address: PostalAddress,
  postcodes: PostcodeTable,
  warn: Warn,
): Place | undefined {
  const { postcode } = address;
  const point = ownPoint(fields, warn);
  const stated = statedMunicipality(fields, postcode);
  const seat = settleMunicipality(stated, address, point, warn);
  if (!seat) return undefined;
  const written = tidyText(fields.municipalityCode ?? fields.municipality);
  if (written && !stated) warn(`"${written}" is no municipality; its postcode is in ${seat.name}`);

  if (point && isNearSeat(point, seat)) {
    // An export of our own API says which of its positions were only placed.
    const precision = PRECISIONS.find((known) => known === fields.precision) ?? 'exact';
    return { seat, point, precision };
  }
  if (point) {
    const position = `latitude ${point.lat}, longitude ${point.lng}`;
    warn(`${position} passed over: more than ${MAX_KM_FROM_SEAT} km from ${seat.name}`);
  }
  const street = postcodes.street(postcode, seat);
  if (street) return { seat, point: street, precision: 'postcode' };
  return { seat, point: postcodes.area(postcode, seat) ?? seat, precision: 'area' };
}
