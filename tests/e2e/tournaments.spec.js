import { AxeBuilder } from '@axe-core/playwright';
import { DAY } from '../../functions/domain/time.js';
import { stored } from '../support/backend.js';
import { newPlayer, newPlayers, uniqueName } from '../support/players.js';
import { hostTournament, openPortal, portalUrl } from '../support/tournaments.js';
import { button, field, section, sheet, tab, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';
import { pickPlayer } from './support/picker.js';

const method = (page, name) => page.getByRole('radio', { name, exact: true });

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations).toEqual([]);
}

test('acceptance 10: a winner claims half of a 10000-cent prize, and sees it paid', async ({
  openApp,
}) => {
  const [host, captain, teammate, rival, rivalsMate] = await newPlayers(5);
  const name = uniqueName('<b>Summer</b> Run');

  const settings = await openApp(host, '/settings');
  const opening = settings.context().waitForEvent('page');
  await button(settings, /Host a Tournament/).click();
  const portal = await opening;
  await field(portal, 'Name').fill(name);
  expect(portal.url()).toBe(portalUrl());
  await field(portal, 'Court').fill('Rucker Park');
  await field(portal, 'Date').fill(new Date(Date.now() + 2 * DAY).toISOString().slice(0, 10));
  await field(portal, 'Start time').fill('18:45');
  await field(portal, 'Mode').selectOption('2v2');
  await field(portal, 'Entry').selectOption('Cash');
  await field(portal, 'Fee per team').fill('50,00');
  await button(portal, 'Create tournament').click();
  await expect(portal.getByRole('alert')).toContainText('Type the fee in dollars');
  await expectAccessible(portal);
  await field(portal, 'Fee per team').fill('$50');
  await button(portal, 'Create tournament').click();
  await expect(portal.getByRole('heading', { name })).toBeVisible();
  await expect(portal.locator('time')).toContainText(/6:45\sPM/);
  const tournamentId = new URL(portal.url()).searchParams.get('id');

  const app = await openApp(captain, '/tournaments');
  await tab(app, 'Cash').click();
  await text(app, name).click();
  await button(app, 'Join').click();
  await button(app, 'Add a teammate').click();
  await pickPlayer(app, teammate);
  await expect(text(app, 'Test money')).toBeVisible();
  await method(app, 'Test card that declines').click();
  await button(app, 'Pay $50.00').click();
  await expect(text(app, 'The card was declined')).toBeVisible();
  await method(app, 'Test card').click();
  await button(app, 'Pay $50.00').click();
  await expect(text(app, "You're in")).toBeVisible();
  await rival.call('enterTournament', {
    tournamentId,
    teammateIds: [rivalsMate.playerId],
    methodId: 'test-card',
  });
  await expect(text(app, '$100.00')).toBeVisible();

  await button(portal, 'Start tournament').click();
  await button(portal, 'Confirm').click();
  await portal.getByLabel(`Score for ${captain.displayName}`).fill('21');
  await portal.getByLabel(`Score for ${rival.displayName}`).fill('17');
  await expectAccessible(portal);
  await button(portal, 'Save score').click();
  await expect(sheet(portal)).toContainText(`${teammate.displayName} and award $100.00?`);
  await button(portal, 'Confirm').click();

  await expect(section(app, 'Champion')).toContainText(`${captain.displayName}'s team`);
  await button(app, 'Open Wallet').click();
  await expect(section(app, name)).toContainText(/\$50\.00.*Available/);
  await button(app, 'Claim Prize').click();
  await method(app, 'Test credit card').click();
  await button(app, 'Send $50.00').click();
  await expect(text(app, "That card can't receive payouts")).toBeVisible();
  await method(app, 'Test bank account').click();
  // Watched on every frame, since it lasts only until the payment service reports.
  const processing = app.waitForFunction(() => document.body.innerText.includes('Processing'));
  await button(app, 'Send $50.00').click();
  await processing;
  await expect(section(app, name)).toContainText('Paid');

  const prizeOf = ({ playerId }) => stored(`payouts/${tournamentId}_${playerId}`);
  expect(await prizeOf(captain)).toMatchObject({ amountCents: 5000, status: 'Paid' });
  expect(await prizeOf(teammate)).toMatchObject({ amountCents: 5000, status: 'Available' });
  await tab(app, 'History').click();
  await expect(text(app, /^\$50\.00 /)).toHaveText([/payout/, /entry fee/, /entry fee/]);
});

test('a player backs out, joins again as a captain once online, and withdraws', async ({
  openApp,
}) => {
  const [friend, player, substitute] = await newPlayers(3);
  const cup = await hostTournament(await openPortal(await newPlayer()), { mode: '2v2' });
  await cup.enter([friend, player]);
  const page = await openApp(player, '/tournaments');
  await tab(page, 'Mine').click();
  await text(page, cup.name).click();
  await button(page, 'Back out').click();
  await button(sheet(page), 'Back out').click();
  await expect(button(page, 'Join')).toBeEnabled();

  await goOffline(page);
  await expect(button(page, 'Join')).toBeDisabled();
  await expect(text(page, 'need a connection')).toBeVisible();
  await goOnline(page);

  await button(page, 'Join').click();
  await button(page, 'Add a teammate').click();
  await pickPlayer(page, friend);
  await button(page, 'Enter team').click();
  await expect(text(page, `${friend.displayName} is already in a team`)).toBeVisible();
  await button(page, `Replace ${friend.displayName}`).click();
  await pickPlayer(page, substitute);
  await button(page, 'Enter team').click();
  await expect(section(page, 'Your entry')).toContainText(substitute.displayName);

  await button(page, 'Withdraw entry').click();
  await button(sheet(page), 'Withdraw entry').click();
  await expect(text(page, '1 of 4')).toBeVisible();
});

test('a free 1v1 is joined in one tap, and its cancellation shows at once', async ({ openApp }) => {
  const cup = await hostTournament(await openPortal(await newPlayer()));
  const page = await openApp(await newPlayer(), '/tournaments');
  await tab(page, 'Free').click();
  await text(page, cup.name).click();
  await button(page, 'Join').click();
  await expect(text(page, "You're in")).toBeVisible();

  await cup.post('cancel');
  await expect(text(page, 'The host cancelled this tournament.')).toBeVisible();
  await page.goBack();
  const card = button(page, new RegExp(cup.name));
  await expect(tab(page, 'Open')).toBeVisible();
  await expect(card).toBeHidden();
  await tab(page, 'Cancelled').click();
  await expect(card).toBeVisible();
});

test('an expired portal link says how to get a new one', async ({ page }) => {
  await page.goto(portalUrl('#expired'), { waitUntil: 'commit' });
  await expect(text(page, 'open Settings in the app and tap Host a Tournament')).toBeVisible();
  expect(page.url()).toBe(portalUrl());
});
