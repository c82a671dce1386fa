import { useIsOnline } from '../hooks/useIsOnline.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/** A button for what is never queued, such as paying. Offline it is off, under `offlineMessage`. */
export function OnlineButton({ offlineMessage, disabled, ...props }) {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && offlineMessage && <Notice tone="warning" message={offlineMessage} />}
      <Button kind="primary" disabled={disabled || !isOnline} {...props} />
    </>
  );
}
