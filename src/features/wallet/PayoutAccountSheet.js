import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/Notice.js';
import { OnlineButton } from '../../components/OnlineButton.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { formatMoney } from '../../lib/format.js';
import { claimPrize } from './api.js';
import { MethodChoice } from './MethodChoice.js';

/** Payout onboarding, which ends by claiming `payout`. */
export function PayoutAccountSheet({ payout, onClose }) {
  const { t } = useTranslation('wallet');
  const [methodId, setMethodId] = useState(null);
  const claim = useMutation({
    mutationFn: () => claimPrize(payout.id, methodId),
    onSuccess: () => onClose(),
  });

  return (
    <Sheet title={t('methods.receiving')} onClose={onClose}>
      <Text tone="muted">{t('onboardingHint')}</Text>
      <MethodChoice use="receiving" value={methodId} onChange={setMethodId} />
      <ErrorNotice error={claim.error} />
      <OnlineButton
        offlineMessage={t('needsConnection')}
        label={t('send', { amount: formatMoney(payout.amountCents) })}
        disabled={!methodId}
        busy={claim.isPending}
        onPress={() => claim.mutate()}
      />
    </Sheet>
  );
}
