// A player's results in a mode are kept many to a document, each as one short line under its
// sequence number. A line holds a gain and not a rating, so removing one leaves the rest true.

export const RESULTS_PER_PAGE = 250;

/** How many of the newest pages each chart reads. */
export const CHART_PAGES = { profile: 2, stats: 40 };

const NUMBERS = ['playedAt', 'gain', 'pointsFor', 'pointsAgainst', 'opponentRating'];

export const pageOf = (sequence) => Math.floor((sequence - 1) / RESULTS_PER_PAGE);

/** What stats and charts need of a RatingChange. */
export const resultOf = (change) => ({
  gameId: change.gameId,
  playedAt: change.playedAt,
  gain: change.after - change.before,
  pointsFor: change.pointsFor,
  pointsAgainst: change.pointsAgainst,
  opponentRating: Math.round(change.opponentAverage),
});

export const isWin = ({ pointsFor, pointsAgainst }) => pointsFor > pointsAgainst;

export const toLine = (result) => [result.gameId, ...NUMBERS.map((name) => result[name])].join();

function fromLine(line) {
  const [gameId, ...numbers] = line.split(',');
  const fields = NUMBERS.map((name, index) => [name, Number(numbers[index])]);
  return { gameId, ...Object.fromEntries(fields) };
}

/** A page's results, oldest first: an object lists whole-number keys in rising order. */
export const resultsIn = ({ lines }) => Object.values(lines).map(fromLine);
