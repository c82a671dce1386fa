import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ErrorNotice } from '../../components/Notice.js';
import { OnlineButton } from '../../components/OnlineButton.js';
import { Pill } from '../../components/Pill.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Empty, QueryView } from '../../components/States.js';
import { formatDay, formatMoney } from '../../lib/format.js';
import { showError, showToast } from '../../lib/toast.js';
import { usePlans, useProStatus, usePurchase, useRestore } from './api.js';

const BENEFITS = {
  adFree: 'eye-off-outline',
  everywhere: 'phone-portrait-outline',
  fair: 'scale-outline',
};

export function PaywallScreen() {
  const { t } = useTranslation('pro');
  const [planId, setPlanId] = useState('yearly');
  const { isPro, expiresAt } = useProStatus();

  return (
    <Screen title={t('title')} footer={!isPro && <Checkout planId={planId} />}>
      <Empty icon="sparkles-outline" tone="accent" title={t(isPro ? 'thanks' : 'pitch')} />
      <Stack gap="none">
        {Object.entries(BENEFITS).map(([benefit, icon]) => (
          <Row
            key={benefit}
            icon={icon}
            title={t(`benefits.${benefit}.title`)}
            detail={t(`benefits.${benefit}.detail`)}
          />
        ))}
      </Stack>
      {isPro ? (
        <Card
          overline={t('subscription')}
          title={t('until', { day: formatDay(expiresAt) })}
          detail={t('noRenewal')}
          aside={<Pill label={t('active')} tone="success" icon="checkmark" />}
        />
      ) : (
        <PlanChoice planId={planId} onChange={setPlanId} />
      )}
    </Screen>
  );
}

function PlanChoice({ planId, onChange }) {
  const { t } = useTranslation('pro');
  const renderPlan = ({ id, months, priceCents }) => (
    <Card
      key={id}
      role="radio"
      aria-checked={id === planId}
      overline={t(`plans.${id}.name`)}
      title={t(`plans.${id}.price`, { price: formatMoney(priceCents) })}
      detail={months > 1 && t('plans.monthly.price', { price: formatMoney(priceCents / months) })}
      right={<Icon name={id === planId ? 'radio-button-on' : 'radio-button-off'} tone="accent" />}
      onPress={() => onChange(id)}
    />
  );
  return (
    <Stack role="radiogroup" aria-label={t('plan')}>
      <QueryView query={usePlans()}>{(plans) => plans.map(renderPlan)}</QueryView>
    </Stack>
  );
}

function Checkout({ planId }) {
  const { t } = useTranslation('pro');
  const [purchase, restore] = [usePurchase(), useRestore()];
  const tryRestore = () =>
    restore
      .mutateAsync()
      .then(({ isPro }) => showToast(t(isPro ? 'restored' : 'nothingToRestore')), showError);

  return (
    <>
      <ErrorNotice error={purchase.error} />
      <OnlineButton
        offlineMessage={t('needsConnection')}
        label={t('subscribe')}
        busy={purchase.isPending}
        onPress={() => purchase.mutate(planId)}
      />
      <OnlineButton
        kind="link"
        label={t('restore')}
        busy={restore.isPending}
        onPress={tryRestore}
      />
    </>
  );
}
