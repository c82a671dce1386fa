import fc from 'fast-check';
import {
  LOCAL_RADIUS_KM,
  distanceKm,
  offsetKm,
  roundCoordinate,
  stripsAround,
} from './position.js';

const hundredths = (min, max) => fc.integer({ min, max }).map((cell) => cell / 100);
const eitherSign = (values) => fc.tuple(values, fc.constantFrom(1, -1)).map(([a, b]) => a * b + 0);
const positions = fc.record({
  lat: eitherSign(fc.oneof(hundredths(0, 9000), hundredths(8960, 9000))),
  lng: eitherSign(fc.oneof(hundredths(0, 18000), hundredths(17960, 18000))),
});

const isOnGrid = ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
const holding = (strips, { lat, lng }) =>
  strips.filter((strip) => strip.lat === lat && strip.west <= lng && lng <= strip.east);

/** The cells on and beside a position, where a strip that is one cell out would show. */
const cellsAround = ({ lat, lng }) =>
  [-0.01, 0, 0.01]
    .flatMap((north) => [-0.01, 0, 0.01].map((east) => [lat + north, lng + east]))
    .map((cell) => ({ lat: roundCoordinate(cell[0]), lng: roundCoordinate(cell[1]) }))
    .filter(isOnGrid);

test.each([
  ['a degree of the equator', { lat: 0, lng: 0 }, { lat: 0, lng: 1 }, 111.19],
  ['across the 180th meridian', { lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 }, 22.24],
  ['a degree at 60° north', { lat: 60, lng: 10 }, { lat: 60, lng: 11 }, 55.6],
  ['over the pole', { lat: 89.9, lng: 0 }, { lat: 89.9, lng: 180 }, 22.24],
])('measures %s', (_name, from, to, km) => {
  expect(distanceKm(from, to)).toBeCloseTo(km, 2);
});

test('strips hold each position of a circle or ring once, and no other, anywhere on Earth', () => {
  const holes = fc.oneof(fc.constant(-1), hundredths(1, 2499));
  fc.assert(
    fc.property(positions, holes, (centre, beyondKm) => {
      const strips = stripsAround(centre, { beyondKm });
      const ends = strips.flatMap(({ lat, west, east }) =>
        [west, east, -180, 180].map((lng) => ({ lat, lng })),
      );
      const misplaced = [centre, ...ends].flatMap(cellsAround).filter((cell) => {
        const km = distanceKm(centre, cell);
        return holding(strips, cell).length !== Number(km > beyondKm && km <= LOCAL_RADIUS_KM);
      });
      expect(misplaced).toEqual([]);
    }),
    { numRuns: 60 },
  );
});

test('a circle is 45 strips, and at most twice that across the 180th meridian', () => {
  expect(stripsAround({ lat: 30.27, lng: -97.74 })).toHaveLength(45);
  expect(stripsAround({ lat: -16.8, lng: 180 })).toHaveLength(90);
});

test('a map puts the far side of the 180th meridian just to the east', () => {
  const { east, north } = offsetKm({ lat: 0, lng: 179.95 }, { lat: 0.1, lng: -179.95 });
  expect([east, north]).toEqual([expect.closeTo(11.12, 2), expect.closeTo(11.12, 2)]);
});
