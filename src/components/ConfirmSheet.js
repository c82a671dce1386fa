import { useMutation } from '@tanstack/react-query';
import { Button } from './Button.js';
import { ErrorNotice } from './Notice.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

/** Asks before `onConfirm`, closes once that has succeeded, and stays to say why if it fails. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  kind = 'danger',
  onConfirm,
  onClose,
}) {
  const confirm = useMutation({ mutationFn: async () => onConfirm(), onSuccess: () => onClose() });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <ErrorNotice error={confirm.error} />
      <Button
        kind={kind}
        label={confirmLabel}
        busy={confirm.isPending}
        onPress={() => confirm.mutate()}
      />
    </Sheet>
  );
}
