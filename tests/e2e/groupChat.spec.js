import { newPlayers } from '../support/players.js';
import { block, sendMessage, startGroup } from '../support/social.js';
import { expectThread, fromMenu } from './support/chat.js';
import { button, field, sheet, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 9: all members see the new name, and only its chooser the wallpaper', async ({
  openApp,
}) => {
  const [ana, ben, cy] = await newPlayers(3);
  const path = `/conversations/${await startGroup(ana, [ben, cy])}`;
  const [page, bens, cys] = [
    await openApp(ana, path),
    await openApp(ben, path),
    await openApp(cy, '/inbox'),
  ];
  await expect(text(bens, '3 members')).toBeVisible();
  await expect(text(cys, 'New group')).toBeVisible();

  await fromMenu(page, 'Wallpaper');
  await page.getByRole('radio', { name: 'Hardwood' }).click();
  await expect(sheet(page)).toHaveCount(0);
  await fromMenu(page, 'Rename group');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Type a name for the group.');
  await field(page, 'Group name').fill('  Sunday   Run ');
  await button(page, 'Save').click();

  for (const member of [page, bens, cys]) await expect(text(member, 'Sunday Run')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('wallpaper-hardwood')).toBeVisible();
  await expect(bens.getByTestId(/^wallpaper/)).toHaveCount(0);
});

test('a group hides a player you blocked, even once they leave, and closes when you do', async ({
  openApp,
}) => {
  const [ana, ben, pest] = await newPlayers(3);
  const conversationId = await startGroup(ben, [ana, pest]);
  await block(ana, pest);
  await sendMessage(pest, conversationId, 'Air ball');
  await sendMessage(ben, conversationId, 'Court 2');
  await pest.call('leaveGroup', { conversationId });

  const page = await openApp(ana, '/inbox');
  await button(page, new RegExp(`${ben.displayName}: Court 2`)).click();
  await field(page, 'Message').fill('On my way');
  await field(page, 'Message').press('Enter');
  await expect(text(page, /^Sent$/)).toBeVisible();
  await expectThread(page, ['Court 2', 'On my way']);

  await fromMenu(page, 'Leave group');
  await button(page, 'Leave').click();
  await expect(text(page, 'No conversations yet')).toBeVisible();
  await page.goto(`/conversations/${conversationId}`);
  await expect(text(page, "You aren't in this conversation.")).toBeVisible();
  await expect(field(page, 'Message')).toHaveCount(0);
});
