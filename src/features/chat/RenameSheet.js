import { MAX_LENGTH } from '@basketball/functions/domain/limits.js';
import { cleanLine } from '@basketball/functions/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { FormTextField } from '../../components/TextField.js';
import { renameGroup } from './api.js';

export function RenameSheet({ conversation, onClose }) {
  const { t } = useTranslation('chat');
  const { control, handleSubmit } = useForm({ defaultValues: { name: conversation.name ?? '' } });
  const rename = useMutation({
    mutationFn: (name) => renameGroup(conversation.id, name),
    onSuccess: onClose,
  });
  const submit = handleSubmit(({ name }) => rename.mutate(name));

  function validate(typed) {
    const { length } = cleanLine(typed);
    if (length === 0) return t('nameNeeded');
    return length <= MAX_LENGTH.label || t('tooLong', { limit: MAX_LENGTH.label });
  }

  return (
    <Sheet title={t('menu.rename')} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('groupName')}
        hint={t('menu.renameHint')}
        rules={{ validate }}
        autoFocus
        onSubmitEditing={submit}
      />
      <ErrorNotice error={rename.error} />
      <Button kind="primary" label={t('save')} busy={rename.isPending} onPress={submit} />
    </Sheet>
  );
}
