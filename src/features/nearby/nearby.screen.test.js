import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aPlayer, renderScreen } from '../../../tests/support/renderScreen.js';
import { NearbyScreen } from './NearbyScreen.js';

const centre = { lat: 30.27, lng: -97.74 };
const NOEL = { ...aPlayer('noel', 'Noël Baptiste'), playerId: 'noel', lat: 30.3, lng: -97.74 };
const answer = (isCitySet, data) => [['directory', 'nearby', isCitySet], data];

test('players are on a map and in a list, and an Android build with no key avoids the street map', async () => {
  const navigations = await renderScreen(NearbyScreen, {
    cached: [answer(false, { centre, players: [{ ...NOEL, km: 3.3 }] })],
  });
  expect(screen.getByLabelText('Map of the players listed below')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType('Marker')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(screen.getByText('3 km')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Noël Baptiste'));
  expect(navigations).toMatchObject([{ name: 'Profile', params: { playerId: 'noel' } }]);
});

test('with no position, setting a city shows its players', async () => {
  await renderScreen(NearbyScreen, {
    cached: [answer(false, null), answer(true, { centre: null, players: [NOEL] })],
  });
  expect(screen.getByText('Set a city to see players')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Use Austin, TX' }));
  expect(await screen.findByText('Noël Baptiste')).toBeOnTheScreen();
});

test('no signal is never taken for nobody nearby', async () => {
  await renderScreen(NearbyScreen);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});
