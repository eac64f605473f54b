import { foldedWords } from '@sorte-perto/domain/fold';

import { MUNICIPALITY_SEATS, type MunicipalitySeat } from './municipalitySeats';

/** What follows the name in "Lagoa (Açores)" or "Calheta - Madeira". */
const QUALIFIER = /[(,].*| - .*/;
/** Lists add and drop these freely: "Vila da Praia da Vitória", "V. N. Gaia". */
const OPTIONAL_WORD = /^(?:d[aeo]s?|[ao]|vila|v|nova|n)$/;
const SAINT = /^(?:sao|sant[ao]|st[ao]?)$/;

const nameKey = (name: string): string =>
  foldedWords(name.replace(QUALIFIER, ''))
    // "Vila do Porto" is not Porto.
    .filter((word, _, words) => !OPTIONAL_WORD.test(word) || words.at(-1) === 'porto')
    .map((word) => word.replace(SAINT, 's').replaceAll('z', 's'))
    .join('');

const SEATS_BY_NAME = new Map<string, MunicipalitySeat[]>();
for (const seat of MUNICIPALITY_SEATS) {
  SEATS_BY_NAME.set(nameKey(seat.name), [...municipalitiesNamed(seat.name), seat]);
}

/** Two for Lagoa and for Calheta, and none for an unknown name. */
export function municipalitiesNamed(name: string): MunicipalitySeat[] {
  return SEATS_BY_NAME.get(nameKey(name)) ?? [];
}
