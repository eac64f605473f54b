import { diallablePhone } from './phone';

test.each([
  ['213 456 789 / 912 345 678', '+351213456789'],
  ['00351 213456789', '+351213456789'],
  ['09:00-21:00', null],
])('P10: %s dials %s', (text, expected) => {
  expect(diallablePhone(text)).toBe(expected);
});

test.each([
  '+351213456789',
  '(+351) 21 345 67 89',
  '351213456789',
  '213.456.789',
  '213,456,789',
  '351,213,456,789',
  '213456789 - 965989000',
  '213456789 965989000',
  'Fax: 218000000 / Tel: 213456789',
  '218000000 (fax); 213456789',
  '218000000 - fax / 213456789',
  '213456789 Fax 218000000',
  'F: 218000000 T: 213456789',
  'Fax: - Tel: 213456789',
  'Tel: 213456789 Fax:',
  'Tel/Fax: 213456789',
  'Tlf. e fax 213456789',
  '213–456–789',
  '760 100 200 / 213456789',
  '21345678 / 213456789',
])('finds the callable number in %s', (text) => {
  expect(diallablePhone(text)).toBe('+351213456789');
});

test.each([
  'Telefax 218000000',
  '218000000 fax',
  'Fax: (21) 8000000',
  'Fax: 218000000 / 218000001',
])('never dials the fax in %s', (text) => {
  expect(diallablePhone(text)).toBeNull();
  expect(diallablePhone(`${text} / 912 345 678`)).toBe('+351912345678');
});

test.each([null, '', '21345678', '2134567890', '707200300', 'Fax 213456789', '+34 912 345 678'])(
  'finds nothing to call in %s',
  (text) => {
    expect(diallablePhone(text)).toBeNull();
  },
);
