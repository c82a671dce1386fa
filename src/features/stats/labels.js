import i18next from 'i18next';

export const winLoss = ({ wins, losses }) => i18next.t('stats:winLoss', { wins, losses });

export const resultTone = (won) => (won ? 'success' : 'danger');

export const streakLabel = ({ won, length }) =>
  i18next.t(won ? 'stats:winStreak' : 'stats:lossStreak', { count: length });

/** Rounded up, so that it never flatters, and to a tenth within the top 1%. */
export function topPercent({ rank, total }) {
  const tenths = Math.ceil((1000 * rank) / total);
  return tenths < 10 ? tenths / 10 : Math.ceil(tenths / 10);
}
