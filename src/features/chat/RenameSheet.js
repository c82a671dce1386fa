import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { FormTextField } from '../../components/TextField.js';
import { lineRules } from '../../lib/lineRules.js';
import { renameGroup } from './api.js';

export function RenameSheet({ conversation, onClose }) {
  const { t } = useTranslation('chat');
  const { control, handleSubmit } = useForm({ defaultValues: { name: conversation.name ?? '' } });
  const rename = useMutation({
    mutationFn: (name) => renameGroup(conversation.id, name),
    onSuccess: onClose,
  });
  const submit = handleSubmit(({ name }) => rename.mutate(name));

  return (
    <Sheet title={t('menu.rename')} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('groupName')}
        hint={t('menu.renameHint')}
        rules={lineRules(t('nameNeeded'))}
        autoFocus
        onSubmitEditing={submit}
      />
      <ErrorNotice error={rename.error} />
      <Button kind="primary" label={t('save')} busy={rename.isPending} onPress={submit} />
    </Sheet>
  );
}
