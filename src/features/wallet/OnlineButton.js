import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';

/** A button for what is never queued: joining, paying and claiming. Offline, it says why it's off. */
export function OnlineButton({ disabled, ...props }) {
  const { t } = useTranslation('wallet');
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <Notice tone="warning" message={t('needsConnection')} />}
      <Button kind="primary" disabled={disabled || !isOnline} {...props} />
    </>
  );
}
