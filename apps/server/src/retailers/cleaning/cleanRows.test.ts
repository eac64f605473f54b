import { clean, cleanOne, row } from '../../../test/retailers/lists';

test.each([
  ['PAPELARIA E TABACARIA DA SÉ, LDA.', 'Papelaria e Tabacaria da Sé, Lda.'],
  ['AV. D. JOÃO II, Nº 12A R/C', 'Av. D. João II, Nº 12A R/C'],
  ['LG. DR. SOUSA, EN 125 KM 3', 'Lg. Dr. Sousa, EN 125 Km 3'],
  ['LOJA CTT DE MONTEMOR-O-NOVO', 'Loja CTT de Montemor-o-Novo'],
  ['SNACK-BAR O PESCADOR', 'Snack-Bar O Pescador'],
  ['R.DA PRATA, nº 5 r/c', 'R.da Prata, nº 5 r/c'],
  ['DA VINCI', 'Da Vinci'],
  ['PETER´S', "Peter's"],
  ['Quiosque ABC do Zé', 'Quiosque ABC do Zé'],
  [' Casa\u00a0 da\tSor\u200bte\0\ud83d ', 'Casa da Sorte'],
])('the name %j is shown as %s', (name, shown) => {
  expect(cleanOne({ name }).name).toBe(shown);
});

test.each([
  ['Rua Nova,5\nLoja 2\n', 'Rua Nova, 5, Loja 2'],
  ['EN 109 Km 39,5\\r\\nVálega\\t', 'EN 109 Km 39,5, Válega'],
])('the address %j is shown as %s', (address, shown) => {
  expect(cleanOne({ address }).address).toBe(shown);
});

test.each([
  [{ postcode: '1100 053' }, '1100-053'],
  [{ postcode: '1100053' }, '1100-053'],
  [{ postcode: '1100 – 053 LISBOA' }, '1100-053'],
  [{ postcode: '="1100-053"' }, '1100-053'],
  [{ postcode: '1100', postcodeEnding: '53' }, '1100-053'],
  [{ postcode: '1100' }, '1100-000'],
  [{ postcode: '1100.0' }, '1100-000'],
])('%j is the postcode %s', (fields, postcode) => {
  expect(cleanOne(fields).postcode).toBe(postcode);
});

test('a whole address in one cell is taken apart, and a door column is joined', () => {
  expect(
    cleanOne({ address: 'Rua Nova, 2580-017 Abrigada', door: '5', postcode: '', locality: '' }),
  ).toMatchObject({ address: 'Rua Nova, 5', postcode: '2580-017', locality: 'Abrigada' });
});

test.each([
  [{ phone: '760 100 200 / 213 000 111 / 912000111' }, '+351213000111'],
  [{ phone: 'Fax: 213000112', otherPhone: '912 000 111' }, '+351912000111'],
  [{ phone: '2130' }, null],
])('%j dials %s', (fields, phone) => {
  expect(cleanOne(fields).phone).toBe(phone);
});

test.each([
  ['Placard; M1LHÃO, Euromilhões e Raspadinha', ['euromillions', 'milhao', 'placard']],
  ['totobola|euromillions', ['euromillions', 'totobola']],
  ['', []],
])('the games "%s" are %j', (games, ids) => {
  expect(cleanOne({ games }).games).toEqual(ids);
});

test.each([
  [{ name: '#N/A' }, 'no name'],
  [{ address: ' , ' }, 'no address'],
  [{ postcode: '' }, 'no postcode'],
  [{ postcode: '1100-53' }, '"1100-53" is not a postcode'],
  [{ postcode: '9999-999' }, 'no known municipality'],
  [{ name: 'CafÃ© Central' }, 'accents were garbled'],
  [{ name: 'a'.repeat(301) }, 'name passes 300 characters'],
])('refuses row %#, and says why', (fields, reason) => {
  expect(clean([row({ name: 'Outra' }), row(fields)])).toMatchObject({
    listed: [{ where: 'line 2' }],
    refused: [{ where: 'line 3', reason: expect.stringContaining(reason) }],
  });
});

describe('repeated rows', () => {
  const shopsOf = (rows) => clean(rows).listed.map(({ details }) => details);

  test('merge into the best of each, in any order', () => {
    const rows = [
      row({ name: 'PAPELARIA SOUSA', phone: '213000111', games: 'Totoloto' }),
      row({ lat: '38.71', lng: '-9.13', games: 'Placard' }),
      row({ address: 'Rua de Santo Antonio 12', id: '7' }),
    ];
    expect(shopsOf(rows)).toMatchObject([
      { phone: '+351213000111', precision: 'exact', games: ['totoloto', 'placard'] },
    ]);
    expect(shopsOf(rows.toReversed())).toEqual(shopsOf(rows));
    expect(clean(rows).listed[0].sourceId).toBe('7');
  });

  test('under two municipalities take the one that the postcode names', () => {
    const rows = [row({ municipality: 'Águeda' }), row({ municipality: 'Lisboa' })];
    expect(shopsOf(rows)).toMatchObject([{ municipalityCode: '1106' }]);
  });

  test('stay apart under different ids', () => {
    expect(shopsOf([row({ id: '1' }), row({ id: '2' })])).toHaveLength(2);
  });
});
