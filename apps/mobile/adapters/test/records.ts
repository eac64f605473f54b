import { addDays, lisbonDay } from '@sorte-perto/domain/days';

import { shop } from '../../test/samples';

export const CAFE = shop('cafe', {
  name: 'Café (Zé) & Cª',
  address: 'Largo da Igreja, 4',
  postcode: '1100-148',
  lat: 38.7139,
  lng: -9.1394,
});

export const AREAS = {
  districts: [{ code: '11', name: 'Lisboa', retailerCount: 1 }],
  municipalities: [{ code: '1106', districtCode: '11', name: 'Lisboa', retailerCount: 1 }],
};

function totoloto(number, daysAgo, numbers) {
  const drawDate = addDays(lisbonDay(new Date()), -daysAgo);
  return {
    id: `totoloto-${number}`,
    game: 'totoloto',
    drawDate,
    drawNumber: `${number}/${drawDate.slice(0, 4)}`,
    numbers,
    extras: ['11'],
    jackpot: null,
    nextJackpot: null,
    prizes: [],
    matches: [],
    publishedAt: `${drawDate}T21:00:00.000Z`,
    correctedAt: null,
    updatedAt: `${drawDate}T21:00:00.000Z`,
  };
}

export const OLD_DRAW = totoloto('001', 4, ['12', '13', '17', '38', '45']);
export const NEW_DRAW = totoloto('002', 1, ['15', '20', '42', '43', '46']);
