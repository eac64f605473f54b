import { zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { unparse } from 'papaparse';
import writeWorkbook from 'write-excel-file/universal';

import { clean } from '../../../test/retailers/lists';

import { MAX_LIST_ROWS, MAX_UNPACKED_BYTES } from './limits';
import { readList } from './readList';

const HEADER = ['Nome', 'Morada', 'Código Postal', 'Cód. Concelho', 'Telefone', 'Lat', 'Lng'];
const ROWS = [
  ['Café São João', 'Praça do Município, 3', '3750-111', '0101', '234000111', '40.5751', '-8.4462'],
  ['Quiosque “Maré”', 'Rua da Sé, 8; loja 2', '9700-191', '4301', '', '38.6553', '-27.2207'],
];
const TABLE = [HEADER, ...ROWS];
const SHOPS = [
  {
    name: 'Café São João',
    address: 'Praça do Município, 3',
    postcode: '3750-111',
    municipalityCode: '0101',
    phone: '+351234000111',
    lat: 40.5751,
    lng: -8.4462,
  },
  { name: 'Quiosque “Maré”', address: 'Rua da Sé, 8; loja 2', phone: null, lng: -27.2207 },
];

const csv = (table, options = {}) => unparse(table, { newline: '\n', ...options });
const mapCells = (change) => [HEADER, ...ROWS.map((cells) => cells.map(change))];
const withCommas = mapCells((cell) => cell.replace(/(\d)\./, '$1,'));
const withNumbers = mapCells((cell) => Number(cell) || cell);
const read = (content) => readList(Buffer.from(content));

async function shopsIn(content) {
  const { listed, refused } = clean((await read(content)).map(({ fields }) => fields));
  expect(refused).toEqual([]);
  return listed.map(({ details }) => details);
}

describe('CSV', () => {
  const english = [
    'NAME',
    'address ',
    'Postal_Code',
    'municipalityCode',
    'Phone',
    'LATITUDE',
    'lon',
  ];

  test.each([
    ['commas', csv(TABLE)],
    ['tabs', csv(TABLE, { delimiter: '\t' })],
    ['semicolons and decimal commas', csv(withCommas, { delimiter: ';' })],
    ['a title', `Mediadores, por concelho\n\n${csv(withCommas, { delimiter: ';' })}`],
    ['empty rows', csv([[], HEADER, ['', ' ', ''], ROWS[0], [], ROWS[1], []])],
    ['its header repeated', csv([HEADER, ROWS[0], HEADER, ROWS[1]])],
    ['English headings in any case', csv([english, ...ROWS])],
    ['reversed columns', csv(TABLE.map((cells) => cells.toReversed()))],
    ['codes saved as numbers', csv(withNumbers)],
    ['mixed line ends', `${csv([HEADER])}\r\n${csv([ROWS[0]])}\r${csv([ROWS[1]])}\n`],
    ['a byte-order mark', `\ufeff${csv(TABLE, { quotes: true })}`],
    ['decomposed accents', csv(TABLE).normalize('NFD')],
    ['Windows-1252', encode(csv(TABLE), 'windows-1252')],
    ['UTF-16', encode(csv(TABLE), 'utf-16')],
    ['big-endian UTF-16', encode(csv(TABLE), 'utf-16be', { addBOM: true })],
    ['unmarked UTF-16', encode(csv(TABLE), 'utf-16le')],
  ])('with %s reads as the clean list', async (_, content) => {
    expect(await shopsIn(content)).toMatchObject(SHOPS);
  });

  test.each(['windows-1252', 'utf-8', 'utf-16le'])(
    'a late first accent in %s',
    async (encoding) => {
      const text = `Nome;Morada\n${'QUIOSQUE DO LARGO;RUA DIREITA\n'.repeat(8000)}Café;Praça`;
      const rows = await read(encode(text, encoding));
      expect(rows.at(-1).fields).toEqual({ name: 'Café', address: 'Praça' });
    },
  );

  test('lines are numbered as an editor shows them', async () => {
    const rows = await read('Lista\r\n\r\nNome;Morada\r\nA;"Rua\r\nLoja 2"\r\n\r\nB;Largo');
    expect(rows.map(({ where }) => where)).toEqual(['line 4', 'line 7']);
  });

  test('a row whose cells have slid is marked, with the cause', async () => {
    const rows = await read(
      'Nome,Morada,CP\nA,Rua,12,1100-053\n"B \\"X\\"","Rua","1100-053"\nC,Rua,,',
    );
    expect(rows.map(({ damage }) => damage?.reason)).toEqual([
      expect.stringContaining('4 cells under 3 headings'),
      expect.stringContaining('quotation mark'),
      undefined,
    ]);
  });
});

describe('XLSX', () => {
  test('reads every sheet that has the header, under titles and with numeric cells', async () => {
    const blob = await writeWorkbook([
      { sheet: 'Notas', data: [['Exportado em janeiro']] },
      { sheet: 'Aveiro', data: [['Mediadores'], [], HEADER, withNumbers[1]] },
      { sheet: 'Ilhas', data: [HEADER, withNumbers[2]] },
    ]).toBlob();
    const workbook = await blob.arrayBuffer();
    expect(await shopsIn(workbook)).toMatchObject(SHOPS);
    expect((await read(workbook))[0].where).toBe('sheet Aveiro, line 4');
  });

  test('refuses a small workbook that would unpack too large', async () => {
    const sheet = new Uint8Array(MAX_UNPACKED_BYTES + 1);
    const archive = zipSync({ 'xl/worksheets/sheet1.xml': sheet }, { level: 1 });
    await expect(read(archive)).rejects.toThrow('unpacked, it passes the limit of 64 MB');
  });
});

describe('JSON', () => {
  const retailer = { ...SHOPS[0], games: ['totoloto'], active: false, precision: 'postcode' };

  test.each([[[retailer]], [{ retailers: [retailer], districts: [] }]])(
    'keeps what a retailer record says',
    async (json) => {
      expect(await shopsIn(JSON.stringify(json))).toMatchObject([retailer]);
    },
  );

  test('an item that is no record costs only itself', async () => {
    const rows = await read(JSON.stringify([null, retailer, 7]));
    expect(rows.map(({ fields }) => fields.name)).toEqual([undefined, retailer.name, undefined]);
  });
});

describe("the operator's listing", () => {
  const page = `<html><ul class="menu"><li>Início</li></ul><ul class="salePointSearch3">
    <li><span class="title">CAFÉ D´AVÓ &amp; FILHOS</span>
      <span class="text">R. 5  OUTUBRO,19 *
        LUGAR DA FONTE<br>2580 - 017 ABRIGADA<br/>
        Tel: 263000111<BR>Fax: 263000112</span></li>
    <li><span class="title">QUIOSQUE DO LG.</span>
      <span class="text">TELHEIRAS, 12<br>1600 - 772 LISBOA<br>Fax: 217000112</span></li>
  </ul></html>`;

  test('becomes shops with a phone, never a fax, and an approximate position', async () => {
    expect(await shopsIn(encode(page, 'iso-8859-1'))).toMatchObject([
      {
        name: "Café d'Avó & Filhos",
        address: 'R. 5 Outubro, 19, Lugar da Fonte',
        postcode: '2580-017',
        locality: 'Abrigada',
        municipalityCode: '1101',
        phone: '+351263000111',
        precision: 'area',
        games: [],
      },
      { name: 'Quiosque do Lg.', address: 'Telheiras, 12', phone: null },
    ]);
  });
});

test.each([
  ['no column called Morada or Address', 'Nome;Telefone\nA;213000111'],
  ['quotation mark on line 2', 'Nome;Morada\n"A;Rua\nB;"Largo"\nC;Rua'],
  ['no list of shops', '<html><body>Em manutenção</body></html>'],
  ['JSON is broken', '[{"name": "A"},'],
  ['neither an array', '{"error": "busy"}'],
  ['damaged, or not XLSX', 'PK\x03\x04 cut short'],
  [
    'neither text nor XLSX',
    Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(500)]),
  ],
  ['limit of 150,000 rows', `Nome;Morada\n${'A;B\n'.repeat(MAX_LIST_ROWS + 1)}`],
])('an unreadable list is refused: %s', async (reason, content) => {
  await expect(read(content)).rejects.toThrow(reason);
});
