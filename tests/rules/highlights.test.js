import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { MAX_LENGTH } from '../../functions/domain/limits.js';
import { OTHER, OWNER, PLAYERS, SOME_ID, as, describeAccess, isAllowed, plant } from './harness.js';

const POST = `highlights/${SOME_ID}`;
const REPORT = `highlightReports/${SOME_ID}_${OWNER}`;
const post = {
  ownerId: OWNER,
  mediaUrl: 'memory://clip',
  mediaType: 'video',
  caption: 'And one',
  reportCount: 0,
  hidden: false,
  createdAt: serverTimestamp(),
};
const othersPost = { ...post, ownerId: OTHER };
const report = {
  highlightId: SOME_ID,
  reporterId: OWNER,
  reason: '',
  createdAt: serverTimestamp(),
};

const create = (path, data) => isAllowed(setDoc(doc(as('owner'), path), data));

describeAccess('highlights', {
  path: POST,
  data: post,
  filters: [where('hidden', '==', false)],
  allow: { get: PLAYERS, list: PLAYERS, create: ['owner'], delete: ['owner'] },
  serverOnly: { reportCount: -3, hidden: true, hiddenAt: new Date() },
});

describeAccess('highlights, hidden', {
  path: POST,
  data: { ...post, hidden: true },
  change: { hidden: false },
  filters: [where('ownerId', '==', OWNER)],
  allow: { get: ['owner'], list: ['owner'], delete: ['owner'] },
});

describeAccess('highlightReports', {
  path: REPORT,
  data: report,
  given: { [POST]: othersPost },
  allow: { get: ['owner'], create: ['owner'] },
});

test.each([
  ['caption', MAX_LENGTH.caption],
  ['mediaUrl', MAX_LENGTH.url],
])("a post's %s has up to %i characters", async (field, limit) => {
  const postWith = (length) =>
    create(`highlights/${randomUUID()}`, { ...post, [field]: 'x'.repeat(length) });
  expect(await postWith(limit)).toBe(true);
  expect(await postWith(limit + 1)).toBe(false);
});

test('a post is a photo or a video', async () => {
  expect(await create(POST, { ...post, mediaType: 'audio' })).toBe(false);
});

describe('a report', () => {
  beforeEach(() => plant({ [POST]: othersPost }));

  test('has a reason of limited length', async () => {
    expect(await create(REPORT, { ...report, reason: 'x'.repeat(MAX_LENGTH.reason + 1) })).toBe(
      false,
    );
    expect(await create(REPORT, { ...report, reason: 'x'.repeat(MAX_LENGTH.reason) })).toBe(true);
  });

  test('has only one possible id', async () => {
    expect(await create(`${REPORT}_again`, report)).toBe(false);
  });

  test("is about another player's visible post", async () => {
    for (const reported of [post, { ...othersPost, hidden: true }, null]) {
      await plant({ [POST]: reported });
      expect(await create(REPORT, report)).toBe(false);
    }
  });
});
