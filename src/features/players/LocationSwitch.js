import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/Notice.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { askForPosition } from './position.js';

/** `onChange` gets the rough position when sharing is turned on, and null when it is turned off. */
export function LocationSwitch({ value, onChange }) {
  const { t } = useTranslation('players');
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: async (isOn) => onChange(isOn ? await askForPosition() : null),
  });
  return (
    <>
      <SwitchRow
        title={t('shareLocation')}
        detail={t('shareLocationWhy')}
        value={isPending ? variables : value}
        disabled={isPending}
        onChange={mutate}
      />
      <ErrorNotice error={error} />
    </>
  );
}
