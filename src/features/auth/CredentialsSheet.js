import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { Inline } from '../../components/Stack.js';
import { FormTextField } from '../../components/TextField.js';
import { createAccount, resetPassword, signIn } from './api.js';
import { looksLikeEmail, tidyEmail } from './email.js';

const MIN_PASSWORD_LENGTH = 6;
const TASKS = { signIn, createAccount, resetPassword };

export function CredentialsSheet({ form: { control, handleSubmit, clearErrors }, onClose }) {
  const { t } = useTranslation('auth');
  const [task, setTask] = useState('signIn');
  const attempt = useMutation({ mutationFn: TASKS[task] });
  const submit = handleSubmit(({ email, password }) =>
    attempt.mutate({ email: tidyEmail(email), password }),
  );

  const switchTo = (other) => {
    attempt.reset();
    clearErrors();
    setTask(other);
  };

  return (
    <Sheet title={t(`${task}.title`)} onClose={onClose}>
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        rules={{ validate: (typed) => looksLikeEmail(typed) || t('refusals.invalid-email') }}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={submit}
      />
      {task !== 'resetPassword' && (
        <FormTextField
          control={control}
          name="password"
          label={t('password')}
          rules={{
            validate: ({ length }) =>
              length >= MIN_PASSWORD_LENGTH || t('passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
          }}
          secureTextEntry
          autoComplete={task === 'signIn' ? 'current-password' : 'new-password'}
          autoCapitalize="none"
          onSubmitEditing={submit}
        />
      )}
      <ErrorNotice error={attempt.error} />
      {task === 'resetPassword' && attempt.isSuccess && (
        <Notice tone="success" message={t('resetSent')} />
      )}
      <Button
        kind="primary"
        label={t(`${task}.submit`)}
        busy={attempt.isPending}
        onPress={submit}
      />
      <Inline spread wrap>
        {Object.keys(TASKS)
          .filter((other) => other !== task)
          .map((other) => (
            <Button
              key={other}
              kind="link"
              label={t(`${other}.offer`)}
              onPress={() => switchTo(other)}
            />
          ))}
      </Inline>
    </Sheet>
  );
}
