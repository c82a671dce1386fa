import { REPORTS_TO_HIDE } from '../../functions/domain/highlights.js';
import { eraseHighlights } from '../../functions/highlights/erase.js';
import { countHighlightReports } from '../../functions/highlights/index.js';
import { doc } from '../../functions/lib/firestore.js';
import { eventually, stored } from '../support/backend.js';
import { newPlayers } from '../support/players.js';
import { postHighlight, reportHighlight } from '../support/social.js';

const reportBy = ({ playerId }, highlightId) =>
  doc('highlightReports', `${highlightId}_${playerId}`).get();

let poster, viewers;
beforeAll(async () => {
  [poster, ...viewers] = await newPlayers(1 + 2 * REPORTS_TO_HIDE);
});

test("three reports hide a post, and only three new ones undo a moderator's restore", async () => {
  const id = await postHighlight(poster, 'Poster dunk');
  const hiddenAfterEach = [];
  for (const [index, viewer] of viewers.entries()) {
    await reportHighlight(viewer, id);
    await eventually(async () =>
      expect(await stored(`highlights/${id}`)).toMatchObject({ reportCount: index + 1 }),
    );
    hiddenAfterEach.push((await stored(`highlights/${id}`)).hidden);

    await doc('highlights', id).update({ hidden: false });
    await countHighlightReports.run({ data: await reportBy(viewer, id) });
    expect(await stored(`highlights/${id}`)).toMatchObject({
      hidden: false,
      reportCount: index + 1,
    });
  }
  expect(hiddenAfterEach).toEqual([false, false, true, false, false, true]);
  await expect(reportHighlight(viewers[0], id)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('erasing a player removes their posts and reports, and a late trigger brings none back', async () => {
  const [viewer] = viewers;
  const [own, others] = [await postHighlight(poster, 'Own'), await postHighlight(viewer, 'Other')];
  await reportHighlight(viewer, own);
  await reportHighlight(poster, others);
  const lateEvent = { data: await reportBy(viewer, own) };

  await eraseHighlights(poster.playerId);
  await countHighlightReports.run(lateEvent);

  expect(await stored(`highlights/${own}`)).toBeNull();
  expect((await reportBy(viewer, own)).exists).toBe(false);
  expect((await reportBy(poster, others)).exists).toBe(false);
  expect(await stored(`highlights/${others}`)).toMatchObject({ caption: 'Other' });
});
