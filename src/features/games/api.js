import { isUnwanted } from '@basketball/functions/domain/games.js';
import { useQuery } from '@tanstack/react-query';
import { and, limit, or, orderBy, where } from 'firebase/firestore';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useRefreshOnChange } from '../../hooks/useRefreshOnChange.js';
import { call } from '../../lib/call.js';
import { isTransient } from '../../lib/errors.js';
import { liveDoc, liveList, pagedList } from '../../lib/firestore.js';
import { keptOnDevice, queryClient, refresh } from '../../lib/queryClient.js';
import { useMyId } from '../../lib/session.js';

export const LIST_LENGTH = { toAnswer: 10, awaited: 4, results: 4, recent: 20, history: 15 };

const onTeam = (team, playerId) => where(team, 'array-contains', playerId);
const onEitherTeam = (playerId) => or(onTeam('teamA', playerId), onTeam('teamB', playerId));
const withStatus = (...statuses) => where('status', 'in', statuses);
const newestBy = (field) => orderBy(field, 'desc');

const MY_LISTS = {
  toAnswer: (me) => [and(onTeam('teamB', me), withStatus('Pending')), newestBy('createdAt')],
  awaited: (me) => [and(onTeam('teamA', me), withStatus('Pending')), newestBy('createdAt')],
  results: (me) => [onEitherTeam(me), newestBy('closedAt')],
  recent: (me) => [and(onEitherTeam(me), withStatus('Pending', 'Verified')), newestBy('playedAt')],
};

/** One of the signed-in player's live lists: toAnswer, awaited, results or recent. */
export const useMyGames = (list) =>
  useQuery({
    queryKey: ['games', 'mine', list],
    ...liveList(['games'], ...MY_LISTS[list](useMyId()), limit(LIST_LENGTH[list])),
    ...keptOnDevice,
  });

export function useGameHistory({ playerId, mode, statuses }) {
  const inMode = mode ? [where('mode', '==', mode)] : [];
  const filter = and(onEitherTeam(playerId), withStatus(...statuses), ...inMode);
  const queryKey = ['games', 'history', playerId, mode, statuses];
  const { data: results } = useMyGames('results');
  // The other side may answer one of your games while the list is open.
  useRefreshOnChange(queryKey, results && (results[0]?.closedAt ?? null));
  const isListed = (game) => !isUnwanted(game) || game.submittedBy === playerId;
  return usePagedQuery({
    queryKey,
    staleTime: 0,
    select: ({ pages }) => pages.flatMap(({ rows }) => rows.filter(isListed)),
    ...pagedList(['games'], LIST_LENGTH.history, filter, newestBy('playedAt')),
  });
}

/** The freshest copy of a game that any list on this device holds. */
const listedGame = (gameId) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['games'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state: { data = [] } }) => data.pages?.flatMap(({ rows }) => rows) ?? data)
    .find(({ id }) => id === gameId);

/** A live game. Until the server answers, or if it can't, the list that led here supplies it. */
export function useStoredGame(gameId, { enabled }) {
  const query = useQuery({
    queryKey: ['game', gameId],
    gcTime: 0,
    enabled,
    ...liveDoc(['games', gameId]),
  });
  const hasAnswered = query.data !== undefined || (query.error && !isTransient(query.error));
  return hasAnswered ? query : { ...query, data: listedGame(gameId) };
}

// Live queries too, which restarts their listeners: one that attached mid-write can miss it.
const MOVED_BY_APPROVAL = [['game'], ['games'], ['modeRating'], ['ratingChanges'], ['directory']];

/** Shows how the server has just closed a game, since its listeners can be a while catching up. */
export function showClosed(gameId, outcome) {
  const close = (game) =>
    game?.id === gameId && game.status === 'Pending' ? { ...game, ...outcome } : game;
  queryClient.setQueryData(['game', gameId], close);
  queryClient.setQueriesData({ queryKey: ['games', 'mine'] }, (games) => games?.map(close));

  const outdated = outcome.status === 'Verified' ? MOVED_BY_APPROVAL : [['games', 'history']];
  for (const queryKey of outdated) refresh(queryKey);
}

const proposedIn = (note) =>
  note?.proposedScoreA == null
    ? null
    : { scoreA: note.proposedScoreA, scoreB: note.proposedScoreB };

/** The `{ scoreA, scoreB }` that a game's dispute proposes, or null. */
export const useProposedScore = (gameId) =>
  useQuery({
    queryKey: ['disputeNote', gameId],
    select: proposedIn,
    ...liveDoc(['games', gameId, 'notes', 'dispute']),
  });

export const reportGame = (gameId, reason) => call('reportGame', { gameId, reason });
