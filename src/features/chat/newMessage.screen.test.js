import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { aPlayer, renderScreen } from '../../../tests/support/renderScreen.js';
import { rememberPeople, useKnownStore } from '../players/knownPeople.js';
import { PlayerRow } from '../players/PlayerRow.js';
import { PlayerPickerSheet } from '../players/picker/PlayerPickerSheet.js';
import { NewMessageScreen } from './NewMessageScreen.js';

const players = [
  aPlayer('noel', 'Noël Baptiste', { ratings: { '3v3': 1040 } }),
  aPlayer('tj', 'T.J. Marsh'),
  aPlayer('ari', 'Ari Cole'),
];

function Picking() {
  const [pickedId, setPickedId] = useState();
  if (pickedId) return <PlayerRow playerId={pickedId} />;
  const suggestions = [{ playerId: 'tj', note: 'Last game' }];
  return (
    <PlayerPickerSheet
      title="Add a player"
      suggestions={suggestions}
      excludedIds={['ari']}
      onPick={setPickedId}
    />
  );
}

const rowLabels = () =>
  screen.queryAllByRole('button', { name: / · / }).map(({ props }) => props.accessibilityLabel);
const type = (text) => fireEvent.changeText(screen.getByLabelText('Search players'), text);

test('with no signal, it offers suggestions and then people you know, and filters as you type', async () => {
  await renderScreen(Picking, { players });
  await act(async () => rememberPeople(['noel', 'ari', 'me'], 'played'));
  const noel = 'Noël Baptiste · Austin, TX · Played · Rated 1040 in 3v3';
  expect(rowLabels()).toEqual(['T.J. Marsh · Austin, TX · Last game', noel]);
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();

  type('baptsite');
  expect(rowLabels()).toEqual([noel]);
  type('zed');
  expect(screen.getByText('Nobody to show offline')).toBeOnTheScreen();
});

test('a player whose profile this device never read still has a name once picked', async () => {
  await renderScreen(Picking);
  const ivan = { displayName: 'Иван Петров', city: 'Reno', state: 'NV', country: 'US', at: 1 };
  await act(async () => useKnownStore.setState({ lists: { followed: { ivan } } }));
  type('ivan');
  fireEvent.press(screen.getByRole('button', { name: /^Иван Петров/ }));
  expect(screen.queryByLabelText('Search players')).toBeNull();
  expect(screen.getByText('Иван Петров')).toBeOnTheScreen();
});

test('a group needs a signal and keeps its people, while one tap opens a conversation without', async () => {
  const navigations = await renderScreen(NewMessageScreen, { players });
  await act(async () => rememberPeople(['noel'], 'messaged'));
  const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
  press('button', 'New group');
  press('checkbox', /^Noël/);
  press('button', 'Create group');
  expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeChecked();

  press('button', 'Cancel the group');
  press('button', /^Noël/);
  expect(navigations).toEqual([{ name: 'Conversation', params: { conversationId: 'me_noel' } }]);
});
