import { createHash } from 'node:crypto';

import { row, startWeeks } from '../../../test/retailers/lists';

const OTHER = row({ name: 'Quiosque do Cais', address: 'Cais do Sodré', postcode: '1200-450' });
const PHONE = { phone: '213000111' };
const SPOT = { lat: '38.71', lng: '-9.135' };

function keepsId(before, after) {
  const refresh = startWeeks();
  return refresh([row(before)]).ids[0] === refresh([row(after)]).ids[0];
}

test('a first id comes from the folded name, address and postcode, and nothing else', () => {
  const recipe = createHash('sha256').update('papelaria sousa|rua de santo antonio 12|1100-053');
  const id = recipe.digest('hex').slice(0, 12);
  expect(startWeeks()([row()]).ids).toEqual([id]);
  expect(startWeeks()([row({ address: 'RUA DE SANTO ANTONIO 12', ...PHONE })]).ids).toEqual([id]);
});

describe('a shop keeps its id', () => {
  test.each([
    ['Papelaria Sousa', 'Papelaria Souza'],
    ['Papelaria Sousa', 'PAP SOUSA, UNIPESSOAL LDA'],
    ['Papelaria Sousa', 'Sousa - Papelaria e Tabacaria'],
    ['Papelaria Sousa', 'Papelaria Sousa de Lisboa'],
    ['Papelaria Central', 'Papelria Cetnral'],
    ['Snack-Bar D´Ouro', 'Snackbar Douro'],
    ['Café São João', 'Cafe S. Joao'],
    ['Maria da Conceição Baptista', 'Mª Conceicao Batista'],
    ['Café Américo de Sá', 'CAFE AMERICO SA'],
    ['Silva & Filhos, S.A.', 'Silva e Filhos'],
    ['Silva & Cia, L.da', 'Silva e Companhia'],
    ['Café Dois Irmãos', 'Café 2 Irmãos'],
    ['Quiosque Sol II', 'Quiosque Sol 2'],
    ['José Manuel Morais', 'JOSE M MORAES'],
    ['Café Jardim', 'Café Jardin'],
  ])('when %s is respelt %s', (before, after) => {
    expect(keepsId({ name: before }, { name: after })).toBe(true);
  });

  test.each([
    [PHONE, { phone: '912000111' }],
    [PHONE, { name: 'Pap. Souza', address: 'R. Sto. António nº 12 R/C', phone: '912000111' }],
    [{}, { address: 'Edifício Sol, Rua Santo António 12-A, Loja 3' }],
    [{}, { address: 'Centro Comercial do Castelo' }],
    [{ address: 'Rua 25 de Abril, 3' }, { address: 'R. Vinte e Cinco de Abril, 3, 1.º' }],
    [{ address: 'Rua 1.º de Maio, 3' }, { address: 'Rua Primeiro de Maio, 3, Loja 2' }],
    [{ address: 'Rua Nova, 12 e 14' }, { address: 'Rua Nova, 12 a 14' }],
    [{}, { postcode: '1100-054' }],
    [{ postcode: '1100' }, { address: 'R. S. António 12' }],
    [{}, { municipality: 'Oeiras', locality: 'Algés' }],
    [{ address: 'EN 10 km 3', postcode: '1100' }, { address: 'Estrada Nacional 10, Km 3' }],
  ])('when %j becomes %j', (before, after) => {
    expect(keepsId(before, after)).toBe(true);
  });

  test('through leaving the list and returning respelt', () => {
    const refresh = startWeeks();
    const [id] = refresh([row(), OTHER]).ids;
    expect(refresh([OTHER]).deactivated).toMatchObject([{ id }]);
    expect(refresh([OTHER]).deactivated).toEqual([]);
    expect(refresh([OTHER, row({ name: 'Papelaria Souza' })])).toMatchObject({
      added: [],
      changed: [{ after: { id, active: true } }],
    });
  });
});

describe('an id does not pass', () => {
  test.each([
    ['Papelaria Sousa', 'Papelaria Santos'],
    ['Papelaria Central', 'Pastelaria Central'],
    ['Papelaria', 'Papelaria e Tabacaria'],
    ['Quiosque Sol', 'Quiosque Sol II'],
    ['Quiosque Sol I', 'Quiosque Sol II'],
    ['Loja A3 (Porto/Braga)', 'Loja A3 (Braga/Porto)'],
    ['Quiosque 1', 'Quiosque 11'],
    ['Café Dois Irmãos', 'Café 3 Irmãos'],
    ['Quiosque Sol A', 'Quiosque Sol B'],
    ['Café Fernando', 'Café Fernanda'],
    ['Café Maria', 'Café Marta'],
    ['Café Mar', 'Café Maria'],
    ['Casa Ferreira', 'Casa Pereira'],
  ])('P1: from %s to %s at the same door, spot and phone', (before, after) => {
    const premises = { ...PHONE, ...SPOT };
    expect(keepsId({ name: before, ...premises }, { name: after, ...premises })).toBe(false);
  });

  test.each([
    [PHONE, { address: 'Rua de Santo António, 140', ...PHONE }],
    [{ address: 'C. C. Sol, Loja A' }, { address: 'C. C. Sol, Loja B' }],
    [{ address: 'Rua 5 de Outubro, 5' }, { address: 'Rua 5 de Outubro, 19' }],
    [{ address: 'A1 km 84, sentido Norte' }, { address: 'A1 km 84, sentido Sul' }],
    [PHONE, { address: 'Avenida de Roma, 12', postcode: '1700-344', ...PHONE }],
    [{ locality: 'Alfama' }, { postcode: '1100-400', locality: 'Graça' }],
  ])('to a namesake, from %j to %j', (before, after) => {
    expect(keepsId(before, after)).toBe(false);
  });

  test('to a newcomer that has the wording it was first derived from', () => {
    const refresh = startWeeks();
    const [id] = refresh([row()]).ids;
    const reworded = row({ address: 'Rua de Santo António, 12, Loja 1' });
    refresh([reworded]);
    expect(refresh([row(), reworded]).ids).toEqual([expect.not.stringMatching(id), id]);
  });

  test('between twins in two villages under one four-digit postcode', () => {
    const twins = ['Tadim', 'Real'].map((locality) => row({ postcode: '4700', locality }));
    const refresh = startWeeks();
    const { shops } = refresh(twins);
    expect(startWeeks()(twins.toReversed()).shops).toEqual(shops);
    for (const twin of twins) {
      const { id } = shops.find(({ locality }) => locality === twin.locality);
      expect(refresh([twin]).ids).toEqual([id]);
    }
  });
});

describe("a source's id", () => {
  test('is kept whatever else changes, and when the column is dropped', () => {
    const refresh = startWeeks();
    refresh([row({ id: 'A-1' })]);
    expect(refresh([{ ...OTHER, id: 'A-1' }])).toMatchObject({ ids: ['A-1'], renumbered: [] });
    expect(refresh([OTHER]).ids).toEqual(['A-1']);
  });

  test.each([
    ['00123', '123'],
    ['599405021e01', '5,99E+09'],
  ])('survives a spreadsheet turning %s into %s', (id, damaged) => {
    expect(keepsId({ id }, { id: damaged })).toBe(true);
  });

  test('stays with its shop when another row claims it too', () => {
    const refresh = startWeeks();
    refresh([row({ id: '1' }), { ...OTHER, id: '2' }]);
    expect(refresh([{ ...OTHER, id: '1' }, row({ id: '1' })])).toMatchObject({
      added: [],
      unchanged: [{ id: '1', name: 'Papelaria Sousa' }],
      deactivated: [],
      idClashes: [{ where: 'line 2', reason: 'id 1 belongs to another shop, on line 3' }],
    });
  });
});

describe('a refused row spares its shop, and no other', () => {
  test.each([
    [{ id: '7' }, { id: '7' }],
    [{}, row({ name: '' })],
    [{}, row({ address: '' })],
    [{}, row({ name: 'Pap. Souza', postcode: '11' })],
    [PHONE, row({ name: '', postcode: '', phone: '912000111' })],
    [{}, { name: 'Papelaria Sousa' }],
    [{}, { name: 'Papelaria Sousa', address: '1100-053', postcode: 'Lisboa' }],
    [{}, { name: 'Papelaria Sousa;Rua de Santo António, 12;1100-053' }],
    [{}, row({ address: 'Rua de Santo AntÃ³nio, 12' })],
  ])('%j, then %j', (before, refusedRow) => {
    const refresh = startWeeks();
    const neighbour = row({ name: 'Café Estrela', address: 'Rua de Santo António, 14' });
    refresh([row(before), neighbour, OTHER]);
    expect(refresh([refusedRow, OTHER])).toMatchObject({
      shops: [{ name: OTHER.name }],
      deactivated: [{ name: 'Café Estrela' }],
    });
  });
});
