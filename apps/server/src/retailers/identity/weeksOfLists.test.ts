import { fold } from '@sorte-perto/domain/fold';
import fc from 'fast-check';

import { row, startWeeks } from '../../../test/retailers/lists';

/** As confusable as shops get: each differs from several others in one word or number. */
const SHOPS = ['Papelaria', 'Tabacaria', 'Café'].flatMap((trade) =>
  ['Sousa', 'São João', 'Vítor', 'Vítor II'].flatMap((owner) =>
    ['12, Loja 1', '12, Loja 2', '120'].flatMap((door) =>
      [
        ['Rua de Santo António', '1100-053'],
        ['Avenida Doutor Sousa', '1100-060'],
      ].map(([street, postcode]) =>
        row({ name: `${trade} ${owner}`, address: `${street}, ${door}`, postcode }),
      ),
    ),
  ),
);

const RESPELLINGS = [
  (name) => name.replace('Papelaria', 'Pap.').replace('Tabacaria', 'Tab'),
  (name) => name.replace('Sousa', 'Souza').replace('Vítor', 'Victor').replace('São', 'S.'),
  (name) => name.replace(' ', ' do '),
  (name) => `${name}, Lda.`,
  (name) => fold(name).toUpperCase(),
];
const REWORDINGS = [
  (address) => address.replace('Rua de', 'R.').replace('Avenida', 'Av'),
  (address) => address.replace('Santo', 'Sto.').replace('Doutor', 'Dr.'),
  (address) => address.replace(', ', ' n.º ').replace('Loja', 'Lj.'),
  (address) => `${address} - R/C, Edifício Sol`,
  (address) => address.toUpperCase(),
];

const appearance = fc.record({
  shop: fc.nat(SHOPS.length - 1),
  respellings: fc.subarray(RESPELLINGS),
  rewordings: fc.subarray(REWORDINGS),
  phone: fc.constantFrom('', '213000111', '912000111'),
  lostField: fc.constantFrom('name', 'address', 'postcode', ...Array(9).fill(null)),
});
const week = fc.uniqueArray(appearance, {
  selector: ({ shop }) => shop,
  maxLength: 60,
  size: 'max',
});

const applyAll = (text, edits) => edits.reduce((edited, edit) => edit(edited), text);

/** The latitude, by a few centimetres, tells the test which shop a result is. */
const latitudeOf = (shop) => 38.71 + shop / 1e7;

function rowOf({ shop, respellings, rewordings, phone, lostField }) {
  return {
    ...SHOPS[shop],
    name: applyAll(SHOPS[shop].name, respellings),
    address: applyAll(SHOPS[shop].address, rewordings),
    phone,
    lat: String(latitudeOf(shop)),
    lng: SHOPS[shop].postcode === '1100-053' ? '-9.135' : '-9.138',
    ...(lostField && { [lostField]: '' }),
  };
}

test('over weeks of reordered, reworded and broken lists, shops and ids stay paired', () => {
  const staysPaired = (weeks) => {
    const refresh = startWeeks();
    const idOfShop = new Map();
    for (const appearances of weeks) {
      const { shops, deactivated } = refresh(appearances.map(rowOf));
      expect(shops.filter(({ id, lat }) => (idOfShop.get(lat) ?? id) !== id)).toEqual([]);
      for (const { id, lat } of shops) idOfShop.set(lat, id);
      expect(new Set(idOfShop.values()).size).toBe(idOfShop.size);

      const listed = appearances.map(({ shop }) => latitudeOf(shop));
      expect(deactivated.filter(({ lat }) => listed.includes(lat))).toEqual([]);
    }
  };
  const weeks = fc.array(week, { minLength: 2, maxLength: 5 });
  fc.assert(fc.property(weeks, staysPaired), { seed: 5, numRuns: 80 });
});

describe('a whole list under one postcode', () => {
  const rows = Array.from({ length: 840 }, (_, index) =>
    row({ name: SHOPS[(index % 12) * 6].name, address: `Rua Nova, ${Math.floor(index / 12) + 1}` }),
  );

  test('is reworded at once, and every id stays', () => {
    const reworded = rows.map(({ name, address }) =>
      row({ name: applyAll(name, RESPELLINGS), address: applyAll(address, REWORDINGS) }),
    );
    const refresh = startWeeks();
    const { ids } = refresh(rows);
    expect(refresh(reworded.toReversed()).ids).toEqual(ids.toReversed());
  });

  test('is refused at once, and only a shop that left is deactivated', () => {
    const refresh = startWeeks();
    refresh([...rows, row({ name: 'Bazar Lua', address: 'Largo do Rato', postcode: '1250-186' })]);
    const { deactivated } = refresh(rows.map((fields) => ({ ...fields, postcode: '' })));
    expect(deactivated).toMatchObject([{ name: 'Bazar Lua' }]);
  });
});
