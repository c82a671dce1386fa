import { useQueries } from '@tanstack/react-query';
import { create } from 'zustand';
import { useMyId } from '../../lib/session.js';
import { tieQuery, useTie } from './tiesApi.js';

const FOLLOW = { path: 'follows', from: 'followerId', to: 'followeeId' };

// The server counts a follow moments after it is saved. Only the latest few can still be waiting.
const LATEST = 3;
const useLatestChanges = create(() => ({ playerIds: [] }));

const noteChange = (playerId) =>
  useLatestChanges.setState(({ playerIds }) => ({
    playerIds: [...new Set([playerId, ...playerIds])].slice(0, LATEST),
  }));

const useTies = (path, playerIds) =>
  useQueries({ queries: playerIds.map((id) => tieQuery(path, id)) }).map(({ data }) => data);

/** What a count lacks of one follow: 1, -1, or 0 where it is up to date or that isn't known yet. */
const uncounted = (isFollowing, isCounted) => Number(isFollowing) - Number(isCounted) || 0;

export function useFollow(playerId) {
  const { isTied, setTied } = useTie(FOLLOW, playerId, () => noteChange(playerId));
  return { isFollowing: Boolean(isTied), toggle: () => setTied(!isTied) };
}

/** The counts of a live `player`, with those of your own taps that the server has yet to count. */
export function useFollowCounts({ id, followerCount = 0, followingCount = 0 }) {
  const isMe = id === useMyId();
  const { isTied } = useTie(FOLLOW, id);
  const [isCounted] = useTies('countedFollows', [id]);

  const { playerIds } = useLatestChanges();
  const changedIds = isMe ? playerIds : [];
  const counted = useTies('countedFollows', changedIds);
  const changes = useTies(FOLLOW.path, changedIds).map((now, at) => uncounted(now, counted[at]));

  return {
    followerCount: Math.max(0, followerCount + uncounted(isTied, isCounted)),
    followingCount: changes.reduce((sum, change) => sum + change, followingCount),
  };
}
