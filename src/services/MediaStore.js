import { randomUUID } from 'expo-crypto';

const files = new Map();

/**
 * Media storage, behind the app's own interface. This local version keeps files in memory, so a URL
 * opens only on the device that made it, until the app closes.
 */
export const MediaStore = {
  async upload(file) {
    const url = `memory://${randomUUID()}`;
    files.set(url, file);
    return url;
  },

  async remove(url) {
    files.delete(url);
  },

  /** What an image or a player can open for `url`, or null if this device can't reach it. */
  sourceOf: (url) => files.get(url)?.uri ?? null,
};
