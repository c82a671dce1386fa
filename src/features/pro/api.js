import { isStillPro } from '@basketball/functions/domain/pro.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useNow } from '../../hooks/useNow.js';
import { keptOnDevice, queryClient } from '../../lib/queryClient.js';
import { useMyId } from '../../lib/session.js';
import { BillingService } from '../../services/BillingService.js';

const useStatusKey = () => ['proStatus', useMyId()];

/** Checked at launch and on resume. `isPro` is undefined while the first check is under way. */
export function useProStatus() {
  const now = useNow();
  const { data, dataUpdatedAt, isLoading } = useQuery({
    queryKey: useStatusKey(),
    queryFn: BillingService.getStatus,
    staleTime: 0,
    ...keptOnDevice,
  });
  if (!data) return { isPro: isLoading ? undefined : false };
  return { isPro: isStillPro(data, dataUpdatedAt, now), expiresAt: data.expiresAt };
}

export const usePlans = () =>
  useQuery({ queryKey: ['plans'], queryFn: BillingService.getPlans, networkMode: 'always' });

function useStatusChange(mutationFn) {
  const queryKey = useStatusKey();
  return useMutation({
    mutationFn,
    onSuccess: async (status) => {
      // A check that began before the purchase must not overwrite it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, status);
    },
  });
}

export const usePurchase = () => useStatusChange(BillingService.purchase);
export const useRestore = () => useStatusChange(BillingService.restore);
