import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Pill } from '../../components/Pill.js';
import { QueryList } from '../../components/QueryList.js';
import { Empty } from '../../components/States.js';
import { formatDay, formatMoney, joinFacts } from '../../lib/format.js';
import { usePayments } from './api.js';
import { describeProblem } from './problems.js';

const TONES = { Pending: 'warning', Succeeded: 'success', Failed: 'danger' };

export function PaymentHistory() {
  const { t } = useTranslation('wallet');
  return (
    <QueryList
      query={usePayments()}
      empty={
        <Empty icon="receipt-outline" title={t('noPayments.title')} hint={t('noPayments.hint')} />
      }
      renderRow={({ kind, status, problem, amountCents, tournamentName, createdAt }) => (
        <Card
          overline={joinFacts(formatDay(createdAt), tournamentName)}
          title={t(`payment.${kind}`, { amount: formatMoney(amountCents) })}
          detail={problem && describeProblem(problem)}
          aside={<Pill label={t(`paymentStatus.${status}`)} tone={TONES[status]} />}
        />
      )}
    />
  );
}
