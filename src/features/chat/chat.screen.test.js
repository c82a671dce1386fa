import { MAX_LENGTH } from '@basketball/functions/domain/limits.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { aPlayer, renderScreen } from '../../../tests/support/renderScreen.js';
import { useKnownStore } from '../players/knownPeople.js';
import { ConversationScreen } from './ConversationScreen.js';
import { InboxScreen } from './InboxScreen.js';

const players = [aPlayer('ben', 'Ben Ito'), aPlayer('cy', 'Cy Reyes')];
const lastMessage = { id: 'first', senderId: 'ben', text: 'Court 2', createdAt: 5 };
const crew = {
  id: 'crew',
  type: 'group',
  memberIds: ['me', 'ben', 'cy', 'dee'],
  status: 'unread',
  lastMessage,
  lastMessageAt: 5,
};
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const block = (id) => act(async () => useKnownStore.setState({ lists: { blocked: { [id]: {} } } }));

test('the inbox shows who wrote last, and what is unread', async () => {
  const erased = { id: 'cy_me', status: 'read', lastMessage: { text: null }, lastMessageAt: 1 };
  const navigations = await renderScreen(InboxScreen, {
    players,
    cached: [[['inbox'], [crew, erased]]],
  });
  expect(screen.getByText('Message deleted')).toBeOnTheScreen();
  const row = screen.getByRole('button', { name: 'Ben Ito, Cy Reyes +1' });
  expect(row).toHaveTextContent(/Ben Ito: Court 2.*Unread$/);
  fireEvent.press(row);
  press('New message');
  expect(navigations).toMatchObject([
    { name: 'Conversation', params: { conversationId: 'crew' } },
    { name: 'NewMessage' },
  ]);
});

test("a group's preview doesn't quote a player whom you have since blocked", async () => {
  await renderScreen(InboxScreen, { players, cached: [[['inbox'], [crew]]] });
  await block('ben');
  expect(screen.getByText('Message from a player you blocked')).toBeOnTheScreen();
});

test('no signal is never taken for an empty inbox', async () => {
  await renderScreen(InboxScreen);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('a first message is queued with no signal, unless it is blank or too long', async () => {
  await renderScreen(ConversationScreen, { players, params: { conversationId: 'ben_me' } });
  for (const text of [' \n', 'x'.repeat(MAX_LENGTH.message + 1)]) {
    type(text);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  }
  expect(screen.getByText('Keep this to 2,000 characters.')).toBeOnTheScreen();

  type('Rematch?');
  press('Send');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(screen.getByLabelText('You: Rematch?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('deleting a conversation for yourself still sends what you had queued', async () => {
  const navigations = await renderScreen(ConversationScreen, {
    players,
    params: { conversationId: 'ben_me' },
  });
  type('Rematch?');
  for (const name of ['Send', 'Conversation options', 'Delete conversation', 'Delete for me']) {
    await act(async () => press(name));
  }
  expect(navigations).toEqual(['GO_BACK']);
  expect(screen.getByLabelText('You: Rematch?')).toBeOnTheScreen();
});

test("a group opens from the device's cache, without what a blocked member wrote", async () => {
  const navigations = await renderScreen(ConversationScreen, {
    players,
    params: { conversationId: 'crew' },
    cached: [
      [['inbox'], [crew]],
      [
        ['messages', 'crew', 1],
        [lastMessage, { id: 'rude', senderId: 'cy', text: 'Air ball', createdAt: 4 }],
      ],
    ],
  });
  expect(screen.queryByText('Air ball')).toBeNull();
  await block('cy');
  expect(screen.getByLabelText('Ben Ito: Court 2')).toBeOnTheScreen();
  expect(screen.queryByText('Air ball')).toBeNull();
  press('Conversation options');
  fireEvent.press(await screen.findByRole('button', { name: 'Members' }));
  fireEvent.press(await screen.findByText('Cy Reyes'));
  expect(navigations).toMatchObject([{ name: 'Profile', params: { playerId: 'cy' } }]);
});
