import { useQuery } from '@tanstack/react-query';
import { limit, orderBy, where } from 'firebase/firestore';
import { useEffect } from 'react';
import { accountStore } from '../../lib/accountStore.js';
import { liveList } from '../../lib/firestore.js';
import { useMyId } from '../../lib/session.js';
import { PushService } from '../../services/PushService.js';

const LATEST = 3;
const seen = accountStore('notifications', { upTo: null });

/** Hands the server's notifications to PushService, each one once on this device. */
export function useNotificationFeed() {
  const { data: latest } = useQuery({
    queryKey: ['notifications'],
    ...liveList(
      ['notifications'],
      where('playerId', '==', useMyId()),
      orderBy('createdAt', 'desc'),
      limit(LATEST),
    ),
  });

  useEffect(() => void PushService.register(), []);

  useEffect(() => {
    if (!latest) return;
    const newest = latest[0]?.createdAt ?? 0;
    // What came before this device's first look is not news.
    const upTo = seen.getState().upTo ?? newest;
    seen.setState({ upTo: Math.max(upTo, newest) });
    latest
      .filter(({ createdAt }) => createdAt > upTo)
      .reverse()
      .forEach(PushService.deliver);
  }, [latest]);
}
