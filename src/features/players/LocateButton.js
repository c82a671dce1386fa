import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { refresh } from '../../lib/queryClient.js';
import { askForPosition } from './position.js';

/** Asks for the device's position, and reloads whatever had to do without it. */
export function LocateButton(props) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: askForPosition,
    onSuccess: () => refresh(['directory']),
  });
  return (
    <>
      <Button icon="locate-outline" busy={isPending} onPress={() => mutate()} {...props} />
      <ErrorNotice error={error} />
    </>
  );
}
