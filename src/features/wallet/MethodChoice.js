import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Row } from '../../components/Row.js';
import { Stack } from '../../components/Stack.js';
import { QueryView } from '../../components/States.js';
import { reasonOf } from '../../lib/errors.js';
import { usePaymentMethods } from './api.js';

const ICONS = { card: 'card-outline', bank: 'business-outline' };

/** One of the payment service's methods. `use` is `paying` or `receiving`. */
export function MethodChoice({ use, value, onChange }) {
  const { t } = useTranslation('wallet');
  const query = usePaymentMethods();
  if (query.error && reasonOf(query.error) === 'payments-unavailable') {
    return <ErrorNotice error={query.error} />;
  }

  const option = ({ id, kind, label }) => (
    <Row
      key={id}
      role="radio"
      label={label}
      aria-checked={id === value}
      icon={ICONS[kind]}
      title={label}
      right={<Icon name={id === value ? 'radio-button-on' : 'radio-button-off'} tone="accent" />}
      onPress={() => onChange(id)}
    />
  );

  return (
    <QueryView query={query}>
      {(methods) => (
        <Stack gap="xs">
          {methods.isTestMoney && <Notice message={t('testMoney')} />}
          <Stack gap="none" role="radiogroup" aria-label={t(`methods.${use}`)}>
            {methods[use].map(option)}
          </Stack>
        </Stack>
      )}
    </QueryView>
  );
}
