import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import i18next from 'i18next';
import { showToast } from './toast.js';

// Desktop browsers have no share sheet.
export async function shareLink(path, message) {
  await setStringAsync(`${message} ${createURL(path)}`);
  showToast(i18next.t('linkCopied'));
}
