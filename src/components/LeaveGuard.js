import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet.js';

/** Asks before Back throws away what was typed. */
export function LeaveGuard({ hasUnsavedWork }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [departure, setDeparture] = useState(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setDeparture(data.action));

  return (
    departure && (
      <ConfirmSheet
        title={t('unsaved.title')}
        message={t('unsaved.message')}
        confirmLabel={t('discard')}
        onConfirm={() => navigation.dispatch(departure)}
        onClose={() => setDeparture(null)}
      />
    )
  );
}
