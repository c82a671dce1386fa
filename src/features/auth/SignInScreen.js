import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { Wordmark } from '../../components/Wordmark.js';
import { CredentialsSheet } from './CredentialsSheet.js';
import { useForm } from 'react-hook-form';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const [isOpen, setIsOpen] = useState(false);
  // Held here, so that closing the sheet loses nothing typed.
  const form = useForm({ defaultValues: { email: '', password: '' } });

  return (
    <Screen
      footer={<Button kind="primary" label={t('signIn.submit')} onPress={() => setIsOpen(true)} />}
    >
      <View style={styles.centre}>
        <Wordmark />
      </View>
      {isOpen && <CredentialsSheet form={form} onClose={() => setIsOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
