import { getLocales } from 'expo-localization';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Unanswered } from '../../components/States.js';
import { signOut } from '../auth/api.js';
import { LocationSwitch } from '../players/LocationSwitch.js';
import { ProfileFields } from '../players/ProfileFields.js';
import { useProfileForm } from '../players/useProfileForm.js';
import { finishOnboarding, useExistingAccount } from './api.js';

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const account = useExistingAccount();
  const leave = <Button kind="link" label={t('signOut')} onPress={signOut} />;

  if (account.data === null) return <NewProfile headerRight={leave} />;
  return (
    <Screen title={t('signingIn')} headerRight={leave}>
      <Unanswered query={account} />
    </Screen>
  );
}

function NewProfile({ headerRight }) {
  const { t } = useTranslation('onboarding');
  const country = getLocales()[0].regionCode ?? '';
  const { control, submit, isSaving, error } = useProfileForm({
    defaultValues: { displayName: '', country, state: '', city: '' },
    save: finishOnboarding,
  });
  const { field: position } = useController({ control, name: 'position' });

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      headerRight={headerRight}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button kind="primary" label={t('submit')} busy={isSaving} onPress={submit} />
        </>
      }
    >
      <ProfileFields control={control} />
      <LocationSwitch value={Boolean(position.value)} onChange={position.onChange} />
    </Screen>
  );
}
