import { button } from './controls.js';

const WEBM_DURATION = Buffer.from([0x44, 0x89, 0x84]);

export async function pickFile(page, control, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, control).click();
  await (await chooser).setFiles(file);
}

/** A JPEG with `metadata` in the segment where a camera writes its position. */
export async function aPhoto(page, metadata) {
  const jpeg = await page.screenshot({ type: 'jpeg' });
  const exif = Buffer.from(`Exif\0\0${metadata}`);
  const marker = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), marker, exif, jpeg.subarray(2)]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

async function recordCanvas() {
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d');
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  const event = (name) => new Promise((resolve) => recorder.addEventListener(name, resolve));
  const drawing = setInterval(() => pen.fillRect(performance.now() % canvas.width, 0, 9, 99), 20);
  recorder.start();
  await event('start');
  setTimeout(() => recorder.stop(), 300);
  const { data } = await event('dataavailable');
  clearInterval(drawing);
  return [...new Uint8Array(await data.arrayBuffer())];
}

/** A moment of real video, whose header gives its length as `seconds`. */
export async function aVideo(page, seconds) {
  const buffer = Buffer.from(await page.evaluate(recordCanvas));
  buffer.writeFloatBE(seconds * 1000, buffer.indexOf(WEBM_DURATION) + WEBM_DURATION.length);
  return { name: 'clip.webm', mimeType: 'video/webm', buffer };
}
