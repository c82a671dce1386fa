import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { Empty } from '../../components/States.js';
import { space } from '../../theme/tokens.js';
import { usePayoutAccount, usePayouts } from './api.js';
import { PaymentHistory } from './PaymentHistory.js';
import { PayoutCard } from './PayoutCard.js';

const PARTS = ['prizes', 'history'];

export function WalletScreen() {
  const { t } = useTranslation('wallet');
  const [part, setPart] = useState(PARTS[0]);
  const options = PARTS.map((value) => ({ value, label: t(`parts.${value}`) }));
  return (
    <Screen title={t('title')} scroll={false}>
      <View style={styles.parts}>
        <Segments label={t('title')} options={options} value={part} onChange={setPart} />
      </View>
      {part === 'prizes' ? <Prizes /> : <PaymentHistory />}
    </Screen>
  );
}

function Prizes() {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const payouts = usePayouts();
  const { data: account } = usePayoutAccount();
  const next = payouts.data?.find(({ status }) => status === 'Available');

  return (
    <QueryList
      query={payouts}
      renderRow={(payout) => (
        <PayoutCard payout={payout} account={account} isNext={payout === next} />
      )}
      empty={
        <Empty icon="trophy-outline" title={t('noPrizes.title')} hint={t('noPrizes.hint')}>
          <Button
            kind="link"
            label={t('noPrizes.action')}
            onPress={() => navigation.navigate('Tournaments')}
          />
        </Empty>
      }
    />
  );
}

const styles = StyleSheet.create({
  parts: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
