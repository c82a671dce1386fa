import fc from 'fast-check';
import { plot, ratedSince } from './geometry.js';

const BOX = { left: 40, top: 8, right: 250, bottom: 172 };

test('ratings are worked back from the current one', () => {
  const results = [16, -17, 15].map((gain, playedAt) => ({ gain, playedAt }));
  const ratingsSince = (since) => ratedSince(results, 1214, since).map(({ rating }) => rating);
  expect(ratingsSince()).toEqual([1216, 1199, 1214]);
  expect(ratingsSince(1)).toEqual([1199, 1214]);
  expect(ratingsSince(3)).toEqual([]);
});

test('every rating is inside the box, and a touch on it finds it', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 3000 }), { minLength: 2 }), (ratings) => {
      const { x, y, indexAt, grid } = plot(ratings, BOX);
      expect(grid.length).toBeLessThanOrEqual(6);
      expect([indexAt(-10), indexAt(999)]).toEqual([0, ratings.length - 1]);
      ratings.forEach((rating, index) => {
        expect(indexAt(x(index))).toBe(index);
        expect(y(rating)).toBeGreaterThanOrEqual(BOX.top);
        expect(y(rating)).toBeLessThanOrEqual(BOX.bottom);
      });
    }),
  );
});

test('a game that moved nothing is a level line across the middle', () => {
  expect(plot([1000, 1000], BOX).points.flat()).toEqual([40, 90, 250, 90]);
});

test('5,000 games take fewer points than the width, and keep their peak and trough', () => {
  const ratings = Array.from({ length: 5000 }, (_, index) => 1000 + (index % 7));
  Object.assign(ratings, { 1234: 1300, 4321: 800 });
  const { x, y, points } = plot(ratings, BOX);
  expect(points.length).toBeLessThan(BOX.right - BOX.left);
  for (const index of [0, 1234, 4321, 4999])
    expect(points).toContainEqual([x(index), y(ratings[index])]);
});
