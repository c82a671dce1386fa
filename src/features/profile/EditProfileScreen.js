import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { LeaveGuard } from '../../components/LeaveGuard.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Unanswered } from '../../components/States.js';
import { savePhoto, updateProfile, useMe } from '../players/api.js';
import { ProfileFields } from '../players/ProfileFields.js';
import { useProfileForm } from '../players/useProfileForm.js';
import { useEffect } from 'react';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const me = useMe();
  if (me.data) return <ProfileEditor me={me.data} onSaved={navigation.goBack} />;
  return (
    <Screen title={t('editTitle')}>
      <Unanswered query={me} />
    </Screen>
  );
}

function ProfileEditor({ me, onSaved }) {
  const { t } = useTranslation('profile');
  const { displayName, country, state, city } = me;
  const { control, submit, isSaving, isSaved, isEdited, error } = useProfileForm({
    defaultValues: { displayName, country, state, city, photo: undefined },
    save: async ({ photo, ...profile }) => {
      await updateProfile(profile);
      if (photo !== undefined) await savePhoto(me, photo);
    },
  });

  useEffect(() => {
    if (isSaved) onSaved();
  }, [isSaved, onSaved]);

  return (
    <Screen
      title={t('editTitle')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button kind="primary" label={t('save')} busy={isSaving} onPress={submit} />
        </>
      }
    >
      <ProfileFields control={control} photoUrl={me.photoUrl} />
      <LeaveGuard hasUnsavedWork={isEdited && !isSaved} />
    </Screen>
  );
}
