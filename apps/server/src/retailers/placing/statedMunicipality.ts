import { territoryOfDistrict } from '@sorte-perto/domain/territory';

import { municipalitiesNamed } from '../../geography/municipalityNames';
import { municipalityByCode, type MunicipalitySeat } from '../../geography/municipalitySeats';
import { territoryOfPostcode } from '../../geography/postcodePrefixes';
import { tidyText } from '../cleaning/tidyText';
import type { ListRow } from '../reading/listLayout';

/** A code within its district, a whole one or a parish's, perhaps without its leading zero. */
function byCode(written: string, district: string): MunicipalitySeat | undefined {
  const code = written.replace(/[.,]0$/, '');
  if (code.length <= 2)
    return municipalityByCode(district.padStart(2, '0') + code.padStart(2, '0'));
  return municipalityByCode(code.padStart(code.length > 4 ? 6 : 4, '0').slice(0, 4));
}

/** The two Lagoas and the two Calhetas are an ocean apart, so any postcode tells which. */
function byName(name: string, postcode: string): MunicipalitySeat | undefined {
  const namesakes = municipalitiesNamed(name);
  if (namesakes.length === 1) return namesakes[0];
  const territory = territoryOfPostcode(postcode);
  return namesakes.find((seat) => territoryOfDistrict(seat.districtCode) === territory);
}

/** The municipality that a row gives by code or by name. */
export function statedMunicipality(
  fields: ListRow['fields'],
  postcode: string,
): MunicipalitySeat | undefined {
  const read = (cell: string | undefined): MunicipalitySeat | undefined => {
    const text = tidyText(cell);
    return /^\d/.test(text) ? byCode(text, tidyText(fields.district)) : byName(text, postcode);
  };
  return read(fields.municipalityCode) ?? read(fields.municipality);
}
