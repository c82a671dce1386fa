import { expect } from './fixtures.js';

/** Scrolls to a list's last row, as often as it takes for `wanted` to load. */
export const scrollUntil = (rows, wanted) =>
  expect(async () => {
    await rows.last().evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await expect(wanted).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 20_000 });
