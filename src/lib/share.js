import { createURL } from 'expo-linking';
import { Share } from 'react-native';

/** Offers `message` and a link to `path` in the system's share sheet. */
export const shareLink = (path, message) =>
  Share.share({ message: `${message} ${createURL(path)}` });
