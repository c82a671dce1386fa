import { stored } from '../support/backend.js';
import { newCredentials, newPlayer, newUser, uniqueName } from '../support/players.js';
import { button, choose, field, sheet, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline, savedOnDevice, stallRequests } from './support/network.js';
import { fillCredentials } from './support/signIn.js';

async function fillProfile(page, name) {
  await field(page, 'Display name').fill(name);
  await choose(page, 'State', 'Texas');
  await field(page, 'City').fill('Austin');
}

test('a new player signs up, is asked for a profile, and stays signed in', async ({ openApp }) => {
  const [rival, name] = [await newPlayer(), uniqueName('Иван')];
  const page = await openApp();
  await fillCredentials(page, newCredentials());
  await button(page, "I'm new here").click();
  await button(page, 'Create account').click();

  await expect(button(page, 'State: Choose')).toBeVisible();
  await button(page, 'Start playing').click();
  await expect(page.getByRole('alert')).toHaveText([
    'A name has 3 to 20 characters.',
    'Choose your state.',
    'Type the name of your city.',
  ]);

  await fillProfile(page, rival.displayName.toUpperCase());
  await page.getByRole('switch').click();
  await expect(text(page, "we'll use your city instead")).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await button(page, 'Start playing').click();
  await expect(text(page, 'Another player has that name')).toBeVisible();

  await field(page, 'Display name').fill(name);
  await button(page, 'Start playing').click();
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await page.reload();
  await expect(text(page, name)).toBeVisible();
});

test('onboarding sends only a rounded position', async ({ openApp }) => {
  const user = await newUser();
  const geolocation = { latitude: 30.26715, longitude: -97.74306 };
  const page = await openApp(user, '/', { permissions: ['geolocation'], geolocation });
  await fillProfile(page, uniqueName());
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeEnabled();

  const sent = page.waitForRequest(/createProfile/);
  await button(page, 'Start playing').click();
  expect((await sent).postDataJSON().data.position).toEqual({ lat: 30.27, lng: -97.74 });
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  const { playerId } = await stored(`accounts/${user.authId}`);
  expect(await stored(`players/${playerId}`)).toMatchObject({ shareLocation: true, lat: 30.27 });
});

test('a refused or unreachable sign-in says to retry, and keeps what was typed', async ({
  openApp,
}) => {
  const { email, password, displayName } = await newPlayer();
  const page = await openApp();
  const submit = () => button(sheet(page), 'Sign in').click();
  await fillCredentials(page, { email: ` ${email.toUpperCase()} `, password: 'air-ball' });
  await submit();
  await expect(page.getByRole('alert')).toHaveText("That password isn't right. Try again.");

  await field(page, 'Password').fill(password);
  await goOffline(page);
  await submit();
  await expect(page.getByRole('alert')).toHaveText("You're offline. Connect and try again.");

  await goOnline(page);
  await submit();
  await expect(text(page, displayName)).toBeVisible();
});

test('a forgotten password can be reset', async ({ openApp }) => {
  const page = await openApp();
  await fillCredentials(page, { ...(await newPlayer()), password: '' });
  await button(page, 'Forgot password?').click();
  await button(page, 'Send reset link').click();
  await expect(text(page, 'a reset link is on its way')).toBeVisible();
});

for (const loseSignal of [goOffline, stallRequests]) {
  test(`the app opens as its player after ${loseSignal.name}`, async ({ openApp }) => {
    const player = await newPlayer();
    const page = await openApp(player);
    await savedOnDevice(page, player.displayName);
    await loseSignal(page);
    await page.reload();
    await expect(text(page, player.displayName)).toBeVisible();
  });
}
