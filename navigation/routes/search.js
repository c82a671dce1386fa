import { NewMessageScreen } from '../../src/features/chat/NewMessageScreen.js';

export const screens = { NewMessage: { screen: NewMessageScreen, path: 'new-message' } };
