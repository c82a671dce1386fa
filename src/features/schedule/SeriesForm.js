import { cleanLine } from '@basketball/functions/domain/text.js';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { LeaveGuard } from '../../components/LeaveGuard.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../lib/toast.js';
import { saveSeries } from './api.js';
import { SeriesFields } from './SeriesFields.js';

/** A screen that saves a `series`, new or old, and then goes back. */
export function SeriesForm({ title, subtitle, series }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: series });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: ({ id, ...typed }) =>
      saveSeries(id, { ...typed, title: cleanLine(typed.title), court: cleanLine(typed.court) }),
    onSuccess: () => showToast(t('saved')),
  });
  const submit = handleSubmit((values) => mutate(values));
  const mistakes = Object.keys(formState.errors).length;

  // Not in `onSuccess`, where the guard would still be up.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {mistakes > 0 && <Notice tone="warning" message={t('mistakes', { count: mistakes })} />}
          <ErrorNotice error={error} />
          <Button kind="primary" label={t('save')} busy={isPending} onPress={submit} />
        </>
      }
    >
      <SeriesFields control={control} />
      <LeaveGuard hasUnsavedWork={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
