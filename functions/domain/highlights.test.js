import { MEDIA_LIMIT, MEGABYTE, mediaProblem } from './highlights.js';

const MOST_BYTES = MEDIA_LIMIT.megabytes * MEGABYTE;

test.each([
  [{ type: 'video', bytes: MOST_BYTES, seconds: MEDIA_LIMIT.seconds + 0.04 }, null],
  [{ type: 'video', bytes: 1, seconds: MEDIA_LIMIT.seconds + 1 }, 'media-too-long'],
  [{ type: 'video', bytes: MOST_BYTES + 1, seconds: 5 }, 'media-too-large'],
  [{ type: 'video', bytes: 1, seconds: 0 }, 'media-unreadable'],
  [{ type: 'video', bytes: 1, seconds: NaN }, 'media-unreadable'],
  [{ type: 'image', bytes: MOST_BYTES, seconds: 0 }, null],
  [{ type: 'image', bytes: MOST_BYTES + 1, seconds: 0 }, 'media-too-large'],
])('the problem with %o is %s', (file, problem) => {
  expect(mediaProblem(file)).toBe(problem);
});
