import { chargeIdOf } from '@basketball/functions/domain/payments.js';
import { useQuery } from '@tanstack/react-query';
import { limit, orderBy, where } from 'firebase/firestore';
import { useGrowingList } from '../../hooks/useGrowingList.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { call } from '../../lib/call.js';
import { liveDoc, liveList, pagedList } from '../../lib/firestore.js';
import { keptOnDevice } from '../../lib/queryClient.js';
import { useMyId } from '../../lib/session.js';

const PAGE_SIZE = 20;

const useMineNewestFirst = () => [where('playerId', '==', useMyId()), orderBy('createdAt', 'desc')];

export function usePayouts() {
  const mine = useMineNewestFirst();
  return useGrowingList(['payouts'], PAGE_SIZE, (size) =>
    liveList(['payouts'], ...mine, limit(size)),
  );
}

export const usePayments = () =>
  usePagedQuery({
    queryKey: ['payments'],
    staleTime: 0,
    ...pagedList(['payments'], PAGE_SIZE, ...useMineNewestFirst()),
  });

export const useCharge = (entryId) =>
  useQuery({
    queryKey: ['charge', entryId],
    enabled: Boolean(entryId),
    ...liveDoc(['payments', chargeIdOf(entryId)]),
  });

/** Where prizes are sent, or null before the first claim. */
export const usePayoutAccount = () =>
  useQuery({
    queryKey: ['payoutAccount'],
    ...liveDoc(['payoutAccounts', useMyId()]),
    ...keptOnDevice,
  });

export const usePaymentMethods = () =>
  useQuery({ queryKey: ['paymentMethods'], queryFn: () => call('getPaymentMethods') });

export const claimPrize = (payoutId, methodId) => call('claimPrize', { payoutId, methodId });
