import { MEDIA_LIMIT, mediaProblem } from '@basketball/functions/domain/highlights.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { refusal } from './errors.js';

const SOURCES = {
  camera: [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
  library: [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync],
};
const DURATION_UNITS_PER_SECOND = Platform.select({ web: 1, default: 1000 });

/** Encoding a photo afresh drops its metadata, which can say where it was taken. */
async function withoutMetadata({ uri, width }, maxWidth) {
  const image = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.min(width || maxWidth, maxWidth) })
    .renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

const sizeOf = async ({ uri, fileSize }) => fileSize ?? (await (await fetch(uri)).blob()).size;

async function describe(asset, maxWidth) {
  const isVideo = asset.type === 'video';
  return {
    uri: isVideo ? asset.uri : await withoutMetadata(asset, maxWidth),
    type: isVideo ? 'video' : 'image',
    bytes: await sizeOf(asset),
    seconds: isVideo ? asset.duration / DURATION_UNITS_PER_SECOND : 0,
  };
}

/**
 * Resolves to `{ uri, type, bytes, seconds }`, or to null if the player backs out. Rejects with
 * `camera-denied`, `library-denied`, or the reason why the file can't be uploaded.
 */
export async function pickMedia({ source, mediaTypes, maxWidth }) {
  const [askPermission, launch] = SOURCES[source];
  if (!(await askPermission()).granted) throw refusal(`${source}-denied`);

  const file = await launch({ mediaTypes, videoMaxDuration: MEDIA_LIMIT.seconds })
    .then(({ canceled, assets }) => (canceled ? null : describe(assets[0], maxWidth)))
    .catch(() => Promise.reject(refusal('media-unreadable')));
  const problem = file && mediaProblem(file);
  if (problem) throw refusal(problem, MEDIA_LIMIT);
  return file;
}
