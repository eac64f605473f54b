import { clean, cleanOne, row } from '../../../test/retailers/lists';
import { municipalityByCode } from '../../geography/municipalitySeats';

const IN_LISBON = { lat: '38.71', lng: '-9.135' };
const { lat, lng } = municipalityByCode('1106');
const AT_SEAT = { lat, lng, precision: 'area' };

describe('the municipality', () => {
  test.each([
    [{ municipalityCode: '101', municipality: 'Porto' }, '0101'],
    [{ municipalityCode: '10103' }, '0101'],
    [{ municipalityCode: '131202' }, '1312'],
    [{ district: '13', municipality: '5' }, '1305'],
    [{ municipalityCode: '9999', municipality: 'OEIRAS' }, '1110'],
    [{ municipality: 'Melgao', postcode: '4960-578' }, '1603'],
    [{ postcode: '2100-100', locality: 'Coruche' }, '1409'],
    [{ postcode: '2100-700', locality: 'Canha' }, '1507'],
    [{ postcode: '6234-909' }, '0504'],
    [{ municipality: 'Calheta', postcode: '9370-133' }, '3101'],
    [{ municipality: 'Calheta', postcode: '9850-032' }, '4501'],
  ])('of %j is %s', (fields, code) => {
    expect(cleanOne(fields)).toMatchObject({
      municipalityCode: code,
      districtCode: code.slice(0, 2),
    });
  });

  test('P8: Lagoa in the Algarve and Lagoa in the Azores are two', () => {
    const codes = ['8400-415', '8401-901', '9560-045'].map(
      (postcode) => cleanOne({ municipality: 'Lagoa', postcode }).municipalityCode,
    );
    expect(codes).toEqual(['0806', '0806', '4201']);
  });

  test.each([
    ['is overruled when far from both coordinates and postcode', 'Porto', IN_LISBON, '1106'],
    ['stands against the postcode alone', 'Porto', {}, '1312'],
    ['stands when coordinates and postcode disagree', 'Porto', { lat: '37', lng: '-7.9' }, '1312'],
    ['stands when it is a neighbour', 'Oeiras', IN_LISBON, '1110'],
  ])('%s', (_, municipality, position, code) => {
    expect(cleanOne({ municipality, ...position }).municipalityCode).toBe(code);
  });

  test.each([
    [{ municipality: 'Porto', ...IN_LISBON }, 'moved from Porto to Lisboa'],
    [{ municipality: 'Porto' }, 'kept in Porto, although postcode 1100-053 is in Lisboa'],
    [{ municipality: 'Alfama' }, '"Alfama" is no municipality; its postcode is in Lisboa'],
  ])('of %j gets a note', (fields, note) => {
    expect(clean([row(fields)]).warnings).toMatchObject([
      { reason: expect.stringContaining(note) },
    ]);
  });
});

describe("the source's coordinates", () => {
  test.each([
    IN_LISBON,
    { lat: '38,71', lng: '−9,135' },
    { lat: '38.71', lng: '(9.135)' },
    { lat: '38.71° N', lng: '9.135 O' },
    { coordinates: '38.71,-9.135' },
    { coordinates: `38°42'36"N 9°8'6"W` },
  ])('%j are exact', (fields) => {
    expect(cleanOne(fields)).toMatchObject({
      lat: expect.closeTo(38.71, 6),
      lng: expect.closeTo(-9.135, 6),
      precision: 'exact',
    });
  });

  test.each([
    [{ lat: '38.71', lng: '9.135' }, 'more than 40 km from Lisboa'],
    [{ lat: '-9.135', lng: '38.71' }, 'more than 40 km from Lisboa'],
    [{ lat: '0', lng: '0' }, 'not degrees'],
    [{ lat: '3.871.000', lng: '-9135' }, 'not degrees'],
  ])('%j are passed over, with a note', (fields, reason) => {
    expect(clean([row(fields)])).toMatchObject({
      listed: [{ details: AT_SEAT }],
      warnings: [{ where: 'line 2', reason: expect.stringContaining(reason) }],
    });
  });
});

describe('with a postcode table', () => {
  const table = [
    { postcode: '1100-000', lat: 38.7, lng: -9.14 },
    { postcode: '1100-053', lat: 38.69, lng: -9.31 },
    { postcode: '1100-053', lat: 38.713, lng: -9.131 },
    { postcode: '1100-060', lat: 38.712, lng: -9.132 },
    { postcode: '1100-070', lat: 38.714, lng: -9.13 },
    { postcode: '1100-080', lat: -27.24, lng: -50.21 },
  ];
  const middleOfArea = { lat: 38.712, lng: -9.132, precision: 'area' };

  test.each([
    ['own coordinates come first', IN_LISBON, { lat: 38.71, precision: 'exact' }],
    [
      'a full postcode comes next',
      { postcode: '1100-070' },
      { lat: 38.714, precision: 'postcode' },
    ],
    ['of conflicting rows, the one in the area counts', {}, { lat: 38.713, precision: 'postcode' }],
    ['a row abroad is passed over', { postcode: '1100-080' }, middleOfArea],
    ['a missing postcode gets its area', { postcode: '1100-999' }, middleOfArea],
    ['-000 is never a street', { postcode: '1100' }, middleOfArea],
    ['a missing area gets the seat', { postcode: '1200-100' }, AT_SEAT],
  ])('%s', (_, fields, place) => {
    expect(cleanOne(fields, table)).toMatchObject(place);
    expect(cleanOne(fields, table.toReversed())).toMatchObject(place);
  });
});
