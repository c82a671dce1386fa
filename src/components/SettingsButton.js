import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { showToast } from '../lib/toast.js';
import { Button } from './Button.js';

/** The way forward from a denied permission. A page cannot open a browser's settings. */
export function SettingsButton() {
  const { t } = useTranslation();
  const open = Platform.select({
    web: () => showToast(t('browserSettings')),
    default: () => Linking.openSettings(),
  });
  return <Button kind="link" label={t('openSettings')} onPress={open} />;
}
