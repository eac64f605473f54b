import { municipalitiesNamed } from './municipalityNames';
import { MUNICIPALITY_SEATS } from './municipalitySeats';

const codesOf = (name) => municipalitiesNamed(name).map(({ code }) => code);

test('only Lagoa and Calheta name two municipalities', () => {
  const shared = MUNICIPALITY_SEATS.filter(({ name, code }) => codesOf(name).join() !== code);
  expect(shared.map(({ code }) => code)).toEqual(['0806', '3101', '4201', '4501']);
});

test.each([
  ['Meda', ['0909']],
  ['Marco de Canavezes', ['1307']],
  ['Vila da Praia da Vitória', ['4302']],
  ['S. JOAO DA MADEIRA', ['0116']],
  ['V. N. Gaia', ['1317']],
  ['Lagoa (Açores)', ['0806', '4201']],
  ['Atlântida', []],
  ['', []],
])('"%s" is %j', (name, codes) => {
  expect(codesOf(name)).toEqual(codes);
});
