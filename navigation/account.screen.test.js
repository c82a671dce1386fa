import { fireEvent, screen } from '@testing-library/react-native';
import { HomeScreen } from '../src/features/home/HomeScreen.js';
import { EditProfileScreen } from '../src/features/profile/EditProfileScreen.js';
import { ProfileScreen } from '../src/features/profile/ProfileScreen.js';
import { BlockedPlayersScreen } from '../src/features/settings/BlockedPlayersScreen.js';
import { SettingsScreen } from '../src/features/settings/SettingsScreen.js';
import { ME, aPlayer, renderScreen } from '../tests/support/renderScreen.js';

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
