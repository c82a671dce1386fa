import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { OnlineButton } from '../../components/OnlineButton.js';
import { Pill } from '../../components/Pill.js';
import { Inline, Stack } from '../../components/Stack.js';
import { Caption, Text } from '../../components/Text.js';
import { formatDay, formatMoney, joinFacts } from '../../lib/format.js';
import { claimPrize } from './api.js';
import { PayoutAccountSheet } from './PayoutAccountSheet.js';
import { describeProblem } from './problems.js';

const TONES = { Available: 'accent', Processing: 'warning', Paid: 'success' };

/** `isNext` marks the one payout whose Claim is the screen's main button. */
export function PayoutCard({ payout, account, isNext }) {
  const { t } = useTranslation('wallet');
  const { source, status, tournamentName, amountCents, createdAt } = payout;
  return (
    <Card
      role="group"
      aria-label={tournamentName}
      overline={joinFacts(t(`source.${source}`), formatDay(createdAt))}
      title={tournamentName}
    >
      <Inline spread wrap aria-live="polite">
        <Text variant="figure">{formatMoney(amountCents)}</Text>
        <Pill label={t(`payoutStatus.${status}`)} tone={TONES[status]} />
      </Inline>
      {status === 'Available' && <Claim payout={payout} account={account} isNext={isNext} />}
    </Card>
  );
}

function Claim({ payout, account, isNext }) {
  const { t } = useTranslation('wallet');
  const [isChoosing, setIsChoosing] = useState(false);
  const claim = useMutation({ mutationFn: () => claimPrize(payout.id) });
  const choose = () => setIsChoosing(true);

  return (
    <Stack gap="sm">
      {payout.problem && (
        <Notice tone="warning" message={t('returned', { why: describeProblem(payout.problem) })} />
      )}
      <ErrorNotice error={claim.error} />
      <OnlineButton
        offlineMessage={t('needsConnection')}
        kind={isNext ? 'primary' : 'secondary'}
        label={t(`claim.${payout.source}`)}
        busy={claim.isPending}
        onPress={account ? () => claim.mutate() : choose}
      />
      {account && (
        <Inline spread wrap>
          <Caption>{t('sentTo', { account: account.label })}</Caption>
          <Button kind="link" label={t('changeAccount')} onPress={choose} />
        </Inline>
      )}
      {isChoosing && <PayoutAccountSheet payout={payout} onClose={() => setIsChoosing(false)} />}
    </Stack>
  );
}
