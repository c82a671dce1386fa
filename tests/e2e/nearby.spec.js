import { newPlayer, uniqueName } from '../support/players.js';
import { button, text } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { deviceStorage, savedOnDevice } from './support/network.js';

test('Nearby lists the closest first, sends only a rounded position, and lets you join in', async ({
  openApp,
}) => {
  const at = (lat) => newPlayer({ position: { lat, lng: -116.2 } });
  const [player, far, near] = [await newPlayer(), await at(43.8), await at(43.65), await at(43.9)];
  const page = await openApp(player, '/nearby', {
    geolocation: { latitude: 43.61871, longitude: -116.20234 },
  });
  await expect(text(page, 'Set a city to see players')).toBeVisible();

  await page.context().grantPermissions(['geolocation']);
  const sent = page.waitForRequest(/getNearby/);
  await button(page, 'Use my location').click();
  expect((await sent).postDataJSON().data).toEqual({ lat: 43.62, lng: -116.2 });
  await expect(button(page, / km$/)).toHaveText([
    new RegExp(`${near.displayName}.*TX3 km`),
    new RegExp(`${far.displayName}.*TX20 km`),
  ]);

  await page.getByRole('switch', { name: 'Share my location' }).click();
  await expect(page.getByRole('switch')).toHaveCount(0);
  const { players } = await near.call('getNearby', near.position);
  expect(players[0]).toMatchObject({ playerId: player.playerId, lat: 43.62, lng: -116.2 });

  await near.call('updateProfile', { city: 'Eagle' });
  await text(page, near.displayName).click();
  await expect(page).toHaveURL(`/players/${near.playerId}`);
  await savedOnDevice(page, 'Eagle');
  expect(await deviceStorage(page)).not.toContain(`:${near.position.lat}`);
});

test('with location denied, Nearby explains, and shows your city once you set it', async ({
  openApp,
}) => {
  const city = uniqueName('Alpine');
  const neighbour = await newPlayer({ city, position: { lat: 30.36, lng: -103.66 } });
  const page = await openApp(await newPlayer({ city }), '/nearby');

  await button(page, 'Use my location').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await button(page, `Use ${city}, TX`).click();
  await expect(text(page, neighbour.displayName)).toBeVisible();
});
