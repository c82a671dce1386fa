import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A screen stays mounted while another covers it, so a query has to be told that it is back. */
export function useRefetchOnReturn(query) {
  const navigation = useNavigation();
  const { isEnabled, refetch } = query;
  useEffect(
    () => navigation.addListener('focus', () => isEnabled && refetch({ cancelRefetch: false })),
    [navigation, isEnabled, refetch],
  );
  return query;
}
