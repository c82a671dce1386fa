import { collection } from '../../functions/lib/firestore.js';
import { stored } from '../support/backend.js';
import { newPlayer, newPlayers } from '../support/players.js';
import { postHighlight, reportHighlight } from '../support/social.js';
import { button, field, sheet, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { aPhoto, aVideo, pickFile } from './support/media.js';
import { goOffline, goOnline, loseReplies } from './support/network.js';
import { scrollUntil } from './support/scroll.js';

const LIBRARY = 'Choose from library';
const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

const post = (page, caption) => page.getByRole('article').filter({ hasText: caption });

test('a video within the limits is kept as a draft offline, then posted, played and deleted', async ({
  openApp,
}) => {
  const player = await newPlayer();
  const page = await openApp(player, `/players/${player.playerId}/highlights`);
  await expect(text(page, 'No highlights yet')).toBeVisible();
  await button(page, 'Post a highlight').click();

  await pickFile(page, LIBRARY, await aVideo(page, 61));
  await expect(page.getByRole('alert')).toContainText('over 60 seconds');
  await pickFile(page, LIBRARY, { name: 'a.png', mimeType: 'image/png', buffer: Buffer.from('?') });
  await expect(page.getByRole('alert')).toContainText("couldn't read that photo or video");
  await expect(button(page, 'Post')).toBeDisabled();

  await pickFile(page, 'Record a video', await aVideo(page, 60));
  await field(page, 'Caption').fill(' Game   winner ');
  await expect(button(page, 'Post')).toBeEnabled();
  await goOffline(page);
  await button(page, 'Post').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await button(page, 'Back').click();
  await expect(text(page, 'Not posted yet')).toBeVisible();
  await goOnline(page);
  await button(page, 'Retry').click();

  await button(post(page, 'Game winner'), 'Play video').click();
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await expect(text(page, 'Not posted yet')).toHaveCount(0);
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'No highlights yet')).toBeVisible();
});

test('discarding a post whose reply was lost takes it down', async ({ openApp }) => {
  const player = await newPlayer();
  const posts = collection('highlights').where('ownerId', '==', player.playerId);
  const postCount = async () => (await posts.get()).size;
  const page = await openApp(player, `/players/${player.playerId}/highlights`);
  await button(page, 'Post a highlight').click();
  await pickFile(page, LIBRARY, await aPhoto(page, ''));
  await loseReplies(page, /documents:commit/);
  await button(page, 'Post').click();
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await postCount()).toBe(1);

  await goOnline(page);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(sheet(page), 'Discard').click();
  await expect.poll(postCount).toBe(0);
});

test('a photo loses its metadata, opens from its link, and is hidden by three reports', async ({
  openApp,
}) => {
  const [poster, viewer, ...others] = await newPlayers(4);
  const page = await openApp(poster, `/players/${poster.playerId}/highlights`, CLIPBOARD);
  await button(page, 'Post a highlight').click();
  await pickFile(page, LIBRARY, await aPhoto(page, 'GPS 30.26715'));
  await field(page, 'Caption').fill('Chase-down block');
  await button(page, 'Post').click();
  const shownFile = await post(page, 'Chase-down block')
    .locator('img')
    .evaluate(async ({ src }) => (await fetch(src)).text());
  expect(shownFile).toContain('JFIF');
  expect(shownFile).not.toContain('30.26715');

  await button(page, 'Share').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  const link = (await page.evaluate(() => navigator.clipboard.readText())).split(' ').pop();
  const id = link.split('/').pop();
  const viewers = await openApp(viewer, link);
  await expect(post(viewers, 'Chase-down block')).toContainText("can't be opened on this device");

  for (const other of others) await reportHighlight(other, id);
  await button(viewers, 'Report').click();
  await button(viewers, 'Send report').click();
  await expect(text(viewers, 'We have your report')).toBeVisible();
  await expect.poll(() => stored(`highlights/${id}`)).toMatchObject({ hidden: true });
  await viewers.reload();
  await expect(text(viewers, 'hidden for review')).toBeVisible();
  await page.reload();
  await expect(post(page, 'Chase-down block')).toContainText('Only you can see it');
});

test("the feed pages through other players' posts, newest first", async ({ openApp }) => {
  const [poster, viewer] = await newPlayers(2);
  const captions = Array.from({ length: 12 }, (_, index) => `${poster.displayName} play ${index}.`);
  for (const caption of captions) await postHighlight(poster, caption);

  const page = await openApp(viewer, '/highlights');
  await expect(post(page, captions.at(-1))).toBeVisible();
  await expect(post(page, captions[0])).toHaveCount(0);
  await scrollUntil(page.getByRole('article'), post(page, captions[0]));

  await page.goto(`/players/${poster.playerId}/highlights`);
  await expect(page.getByRole('article').first()).toContainText(captions.at(-1));
});
