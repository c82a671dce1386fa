import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { reasonOf } from '../../lib/errors.js';
import { showToast } from '../../lib/toast.js';
import { deleteAccount } from './api.js';

export function DeleteAccountSheet({ me, onClose }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const [password, setPassword] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('deletion.done')),
  });
  const hasPrizes = Boolean(error) && reasonOf(error) === 'prizes-available';

  const openWallet = () => {
    onClose();
    navigation.navigate('Wallet');
  };

  return (
    <Sheet title={t('deletion.title')} onClose={onClose}>
      <Text tone="muted">{t('deletion.warning')}</Text>
      <TextField
        label={t('auth:password')}
        value={password}
        onChangeText={setPassword}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
      />
      <ErrorNotice error={error} />
      <Button
        kind="danger"
        label={t(hasPrizes ? 'deletion.forfeit' : 'deletion.confirm')}
        busy={isPending}
        disabled={!password}
        onPress={() => mutate({ me, password, forfeitPrizes: hasPrizes })}
      />
      {hasPrizes && <Button kind="primary" label={t('deletion.claimFirst')} onPress={openWallet} />}
    </Sheet>
  );
}
