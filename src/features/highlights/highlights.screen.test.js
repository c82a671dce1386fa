import { fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Share } from 'react-native';
import { aPlayer, renderScreen } from '../../../tests/support/renderScreen.js';
import { HighlightScreen } from './HighlightScreen.js';
import { HighlightsScreen } from './HighlightsScreen.js';
import { PlayerHighlights } from './PlayerHighlights.js';
import { PostHighlightScreen } from './PostHighlightScreen.js';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(),
}));

const players = [aPlayer('ben', 'Ben Ito')];
const aPost = (id) => ({
  id,
  ownerId: 'ben',
  mediaUrl: 'memory://elsewhere',
  mediaType: 'video',
  caption: `Play ${id}`,
  hidden: false,
  createdAt: 0,
});
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function pickVideo(fields) {
  const asset = { type: 'video', uri: 'file:///clip.mp4', fileSize: 1, duration: 9000, ...fields };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
  press('Choose from library');
}

test("the feed labels media that this device can't open, and shares a link to the post", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const feed = { pages: [{ rows: [aPost('a')] }], pageParams: [null] };
  await renderScreen(HighlightsScreen, {
    players,
    cached: [[['highlights', 'feed', undefined], feed]],
  });
  expect(screen.getByText(/can't be opened on this device/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  press('Share');
  expect(share).toHaveBeenCalledWith({
    message: 'A highlight by Ben Ito: basketballranking://highlights/a',
  });
});

test('a report that is closed unsent keeps its reason', async () => {
  await renderScreen(HighlightScreen, {
    params: { highlightId: 'a' },
    players,
    cached: [[['highlights', 'one', 'a'], aPost('a')]],
  });
  press('Report');
  fireEvent.changeText(screen.getByDisplayValue(''), 'Not basketball');
  ['Close', 'Report'].forEach(press);
  expect(screen.getByDisplayValue('Not basketball')).toBeOnTheScreen();
});

test('a link to a post that is gone says so', async () => {
  await renderScreen(HighlightScreen, {
    params: { highlightId: 'a' },
    cached: [[['highlights', 'one', 'a'], null]],
  });
  expect(screen.getByText(/was deleted, or is hidden/)).toBeOnTheScreen();
});

test('a denied camera is explained, with a link to settings', async () => {
  await renderScreen(PostHighlightScreen);
  press('Record a video');
  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a video over a limit is refused, and one within them stays a draft with no signal', async () => {
  await renderScreen(PostHighlightScreen);
  pickVideo({ duration: 61_000 });
  expect(await screen.findByText(/over 60 seconds/)).toBeOnTheScreen();
  pickVideo({ fileSize: 110e6 });
  expect(await screen.findByText(/over 100 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();

  pickVideo({ duration: 60_000 });
  await screen.findByRole('button', { name: 'Play video' });
  press('Post');
  expect(await screen.findByRole('button', { name: 'Retry', disabled: false })).toBeOnTheScreen();
});

test("a profile shows a player's three latest posts, and leads to the rest", async () => {
  const navigations = await renderScreen(
    function Profile() {
      return <PlayerHighlights playerId="ben" />;
    },
    {
      cached: [[['highlights', 'latest', 'ben', 4], [...'abcd'].map(aPost)]],
    },
  );
  expect(screen.getAllByText(/^Play/)).toHaveLength(3);
  press('All highlights');
  expect(navigations).toMatchObject([{ name: 'PlayerHighlights', params: { playerId: 'ben' } }]);
});
