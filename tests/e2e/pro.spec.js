import { newPlayer } from '../support/players.js';
import { button, section, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 11: Pro removes ads', async ({ openApp }) => {
  const player = await newPlayer();
  const page = await openApp(player);
  await section(page, 'Advertisement').getByRole('button').click();
  await button(page, 'Restore purchase').click();
  await expect(text(page, 'no purchase to restore')).toBeVisible();

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await button(page, 'Subscribe').click();
  await expect(text(page, "You're Pro")).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await expect(section(page, 'Advertisement')).toBeHidden();

  const newPhone = await openApp(player, '/pro');
  await expect(text(newPhone, /^Runs until/)).toBeVisible();
});
