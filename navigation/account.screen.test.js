import { CommonActions, StackRouter } from '@react-navigation/native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { HomeScreen } from '../src/features/home/HomeScreen.js';
import { EditProfileScreen } from '../src/features/profile/EditProfileScreen.js';
import { ProfileScreen } from '../src/features/profile/ProfileScreen.js';
import { BlockedPlayersScreen } from '../src/features/settings/BlockedPlayersScreen.js';
import { SettingsScreen } from '../src/features/settings/SettingsScreen.js';
import { showToast } from '../src/lib/toast.js';
import { ME, aPlayer, renderScreen } from '../tests/support/renderScreen.js';
import { keepStackOrder } from './keepStackOrder.js';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('Home is one tap from logging a game, the profile and the three side features', async () => {
  const navigations = await renderScreen(HomeScreen);
  ['Log game', 'Your profile', 'Highlights', 'Schedule', 'Tournaments'].forEach(press);
  expect(navigations.map(({ name }) => name)).toEqual([
    'LogGame',
    'Profile',
    'Highlights',
    'Schedule',
    'Tournaments',
  ]);
});

test("another player's profile has their counts, Follow, Message and Block", async () => {
  const star = aPlayer('star', 'Noël Baptiste', {
    followerCount: 1200,
    sportsmanshipAvg: 4.666,
    sportsmanshipCount: 3,
  });
  const navigations = await renderScreen(ProfileScreen, {
    params: { playerId: 'star' },
    players: [star],
  });
  expect(screen.getByText('1,200')).toBeOnTheScreen();
  expect(screen.getByText('4.7 / 5')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^(Follow|Block|Edit)$/ })).toHaveLength(2);
  press('Message');
  expect(navigations).toMatchObject([{ params: { conversationId: 'me_star' } }]);
});

test('counts that the device has never read are not shown as 0', async () => {
  const listed = { id: 'ivan', displayName: 'Ivan', city: 'Reno', state: 'NV', country: 'US' };
  await renderScreen(ProfileScreen, { params: { playerId: 'ivan' }, players: [listed] });
  expect(screen.getByLabelText('Followers')).toHaveTextContent('–Followers');
});

test("a deleted player's profile says so", async () => {
  await renderScreen(ProfileScreen, {
    params: { playerId: 'gone' },
    cached: [[['player', 'gone'], null]],
  });
  expect(screen.getByText('This account no longer exists.')).toBeOnTheScreen();
});

test('an edit that cannot be saved says why, and keeps what was typed', async () => {
  await renderScreen(EditProfileScreen);
  await screen.findByRole('button', { name: 'State: Texas' });
  fireEvent.changeText(screen.getByDisplayValue(ME.displayName), 'Maya O');
  press('Save');
  expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Maya O')).toBeOnTheScreen();
});

test('deleting an account waits for a password', async () => {
  await renderScreen(SettingsScreen);
  press('Delete account');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('an empty block list says how to block', async () => {
  await renderScreen(BlockedPlayersScreen, {
    cached: [[['blocked', 'all'], { pages: [{ rows: [] }], pageParams: [null] }]],
  });
  expect(screen.getByText('You can block a player from their profile.')).toBeOnTheScreen();
});

test('a toast shows once, over an open sheet, and outlasts it', async () => {
  await renderScreen(SettingsScreen);
  press('Delete account');
  await act(async () => showToast('Noted'));
  expect(screen.getAllByText('Noted')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Noted')).toBeOnTheScreen();
  await act(async () => press('Close'));
  expect(screen.getByText('Noted')).toBeOnTheScreen();
});

test('a screen that is already open is gone back to, and another player is a new screen', () => {
  const router = StackRouter({});
  const options = {
    routeNames: ['Tabs', 'Profile'],
    routeParamList: {},
    routeGetIdList: { Profile: ({ params }) => params.playerId },
  };
  const open = (state, playerId) =>
    keepStackOrder(router).getStateForAction(
      state,
      CommonActions.navigate('Profile', { playerId }),
      options,
    );
  const stackAfter = (...playerIds) =>
    playerIds
      .reduce(open, router.getInitialState(options))
      .routes.map(({ name, params }) => params?.playerId ?? name);

  expect(stackAfter('dre', 'dee')).toEqual(['Tabs', 'dre', 'dee']);
  expect(stackAfter('dre', 'dee', 'dre')).toEqual(['Tabs', 'dre']);
});
