import fc from 'fast-check';

import { catalogOf, mainlandShops, shop } from '../../../test/samples';

import { isFarFromPortugal, pointsAt, viewOfTerritory } from './bounds';
import { closerView } from './closerView';
import { markersInView } from './markersInView';

const MAINLAND = viewOfTerritory('mainland');

test.each([320, 430, 1400])(
  'P5: 5,000 retailers on a map %i wide are 150 markers at most, and all counted',
  (width) => {
    const { columns, rows } = catalogOf(mainlandShops(5000));
    const markers = markersInView(columns, rows, MAINLAND, width);
    expect(markers.length).toBeLessThanOrEqual(150);
    expect(markers.flatMap((marker) => marker.rows).sort((a, b) => a - b)).toEqual(rows);
    expect(new Set(markers.map(({ key }) => key)).size).toBe(markers.length);
  },
);

test('tapping clusters always ends at a pin, or at a list of shops a stone’s throw apart', () => {
  const offset = fc.oneof(fc.nat(30), fc.nat(3000)).map((n) => n / 1e5);
  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset), { minLength: 2, maxLength: 30 }), (offsets) => {
      const { columns, rows } = catalogOf(
        offsets.map(([y, x], n) => shop(`s${n}`, { lat: 39 + y, lng: -8 + x })),
      );
      let points;
      for (let view = MAINLAND, taps = 0; view; taps++) {
        expect(taps).toBeLessThan(12);
        const marker = markersInView(columns, rows, view, 360).find((each) =>
          each.rows.includes(0),
        );
        points = pointsAt(columns, marker.rows);
        view = closerView(points, view);
      }
      for (const { lat, lng } of points)
        expect(Math.hypot(lat - points[0].lat, lng - points[0].lng)).toBeLessThan(0.001);
    }),
    { seed: 9 },
  );
});

test('Paris is far from Portugal; Badajoz and Corvo are not', () => {
  const places = [
    { lat: 48.86, lng: 2.35 },
    { lat: 38.88, lng: -6.97 },
    { lat: 39.67, lng: -31.11 },
  ];
  expect(places.map(isFarFromPortugal)).toEqual([true, false, false]);
});
