import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill.js';

const LOOKS = {
  Pending: { tone: 'warning', icon: 'time-outline' },
  Verified: { tone: 'success', icon: 'checkmark' },
  Disputed: { tone: 'danger', icon: 'flag-outline' },
  Expired: { tone: 'muted' },
  Cancelled: { tone: 'muted' },
  Queued: { tone: 'muted', icon: 'cloud-upload-outline' },
  Refused: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** A game's status, or else how its `unsent` change is faring. */
export function GameStatus({ status, unsent }) {
  const { t } = useTranslation('games');
  const delivery = unsent && (unsent.refusal ? 'Refused' : 'Queued');
  const shown = delivery ?? status;
  return <Pill label={t(`status.${shown}`)} {...LOOKS[shown]} />;
}
