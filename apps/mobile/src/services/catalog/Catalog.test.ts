import { metresBetween } from '@sorte-perto/domain/distance';
import { TERRITORY_IDS } from '@sorte-perto/domain/territory';
import fc from 'fast-check';

import { catalogOf, pointIn, shop } from '../../../test/samples';

const idsOf = (catalog, rows) => rows.map((row) => catalog.at(row).id);

test('the nearest 20 always equal a brute-force haversine sort', () => {
  const point = fc.oneof(...TERRITORY_IDS.map(pointIn), fc.constant({ lat: 38.7, lng: -9.1 }));
  const anywhere = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(
      fc.array(point, { maxLength: 300, size: 'max' }),
      fc.oneof(point, anywhere),
      fc.boolean(),
      (points, origin, isFiltered) => {
        const catalog = catalogOf(points.map((each, n) => shop(`s${n}`, each)));
        const among = isFiltered ? catalog.rows.filter((row) => row % 3 === 0) : catalog.rows;
        const metres = (row) => metresBetween(origin, catalog.at(row));
        const found = catalog.nearest(origin, 20, among);
        expect(found.map(metres)).toEqual(
          among
            .map(metres)
            .sort((a, b) => a - b)
            .slice(0, 20),
        );
        expect(new Set(found).size).toBe(found.length);
      },
    ),
    { seed: 20, numRuns: 200 },
  );
});

test('the haversine distance from Lisbon to Porto is 274 km', () => {
  expect(
    metresBetween({ lat: 38.7223, lng: -9.1393 }, { lat: 41.1579, lng: -8.6291 }) / 1000,
  ).toBeCloseTo(274.3, 1);
});

test('a filter by game keeps the shops whose games are unknown', () => {
  const catalog = catalogOf([
    shop('a', { games: ['placard'] }),
    shop('b', { games: ['totoloto', 'novelty'] }),
    shop('c'),
  ]);
  expect(catalog.soldGames).toEqual(['totoloto', 'placard']);
  expect(idsOf(catalog, catalog.selling('placard'))).toEqual(['a', 'c']);
  expect(catalogOf([shop('c')]).soldGames).toEqual([]);
});

test('P6: Águeda sorts before Aveiro', () => {
  const names = ['Évora', 'Aveiro', 'Vilar', 'Faro', 'Águeda', 'Vila Real', 'elvas'];
  const catalog = catalogOf(names.map((name) => shop(name, { name })));
  expect(catalog.columns.name).toEqual([
    'Águeda',
    'Aveiro',
    'elvas',
    'Évora',
    'Faro',
    'Vila Real',
    'Vilar',
  ]);
});

describe('search', () => {
  const elsewhere = (id, fields) =>
    shop(id, { name: 'Quiosque', address: '', postcode: '9999-999', locality: '', ...fields });
  const catalog = catalogOf(
    [
      shop('central'),
      elsewhere('tabua', { locality: 'Tábua', address: 'LG. DR. SILVA, 12' }),
      elsewhere('evora', { municipalityCode: '0705', address: 'R. 5 Outubro' }),
      elsewhere('joao', { name: 'Café São João' }),
      elsewhere('s-joao', { address: 'Praça S. Joa\u0303o' }),
      elsewhere('silva', { name: 'João Silva' }),
      ...['0806', '0806', '4201'].map((municipalityCode, n) =>
        elsewhere(`lagoa${n}`, { municipalityCode }),
      ),
    ],
    [
      { code: '0705', name: 'Évora' },
      { code: '0806', name: 'Lagoa' },
      { code: '4201', name: 'Lagoa' },
    ],
  );
  const find = (query) => idsOf(catalog, catalog.search.retailers(query, catalog.rows));

  test.each([
    ['P6', 'tabua', ['tabua']],
    ['P6', 'EVORA', ['evora']],
    ['P6', 'sao joao', ['joao', 's-joao']],
    ['P7', 'lisboa central', ['central']],
    ['P7', 'av. liberdade', ['central']],
    ['abbreviations', 's. joão', ['joao', 's-joao']],
    ['abbreviations', 'largo doutor silva', ['tabua']],
    ['linking words', 'rua 5 de outubro', ['evora']],
    ['a word half typed', 'joao s', ['joao', 'silva', 's-joao']],
    ['postcodes', '1250-139', ['central']],
    ['postcodes', '1250 139', ['central']],
    ['postcodes', '1250', ['central']],
    ['postcodes', '1250-140', []],
    ['punctuation', '(central.*', ['central']],
    ['words that objects have', 'constructor', []],
  ])('%s: "%s" finds %j', (_, query, ids) => {
    expect(find(query)).toEqual(ids);
  });

  test('P8: the two Lagoas are two municipalities, with 2 shops and 1', () => {
    const found = catalog.search.municipalities('lagoa');
    expect(found.map(({ code }) => catalog.inMunicipality(code).length)).toEqual([2, 1]);
  });
});
