import { isShortHanded } from '@basketball/functions/domain/tournaments.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Pill } from '../../components/Pill.js';
import { Section } from '../../components/Section.js';
import { formatMoney } from '../../lib/format.js';
import { useMyId } from '../../lib/session.js';
import { changeEntry } from './api.js';
import { Lineup } from './Lineup.js';

export function MyEntry({ tournament, entry }) {
  const { t } = useTranslation('tournaments');
  const [isLeaving, setIsLeaving] = useState(false);
  const isCaptain = useMyId() === entry.captainId;
  const exit = isCaptain ? 'withdraw' : 'backOut';
  const substitute = useMutation({
    mutationFn: (players) => changeEntry(entry, { action: 'replace', ...players }),
  });

  const standing = entry.paid ? (
    <Pill label={t('entered')} tone="success" icon="checkmark" />
  ) : (
    <Pill label={t('awaitingPayment')} tone="warning" />
  );

  return (
    <Section title={t('yourEntry')} action={standing}>
      {isShortHanded(tournament, entry) && <Notice tone="warning" message={t('shortHanded')} />}
      <Lineup
        tournament={tournament}
        playerIds={entry.playerIds}
        onSubstitute={isCaptain && substitute.mutate}
        disabled={substitute.isPending}
      />
      <ErrorNotice error={substitute.error} />
      <Button kind="danger" label={t(`${exit}.action`)} onPress={() => setIsLeaving(true)} />
      {isLeaving && (
        <ConfirmSheet
          title={t(`${exit}.title`)}
          message={t(`${exit}.message`, {
            context: tournament.entryType,
            fee: formatMoney(tournament.entryFeeCents),
          })}
          confirmLabel={t(`${exit}.action`)}
          onConfirm={() => changeEntry(entry, { action: exit })}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Section>
  );
}
