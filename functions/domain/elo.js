export const START_RATING = 1000;

/** A player's first games in a mode move their rating faster. */
export const PROVISIONAL_GAMES = 30;

export const NEW_STANDING = { rating: START_RATING, wins: 0, losses: 0 };

export const gamesPlayed = ({ wins, losses }) => wins + losses;

export const kFactor = (gamesBefore) => (gamesBefore < PROVISIONAL_GAMES ? 32 : 24);

export const winChance = (ownAverage, otherAverage) =>
  1 / (1 + 10 ** ((otherAverage - ownAverage) / 400));

export const ratingAfter = ({ before, k, won, teamAverage, opponentAverage }) =>
  // Adding zero turns -0 into 0.
  Math.round(before + k * (Number(won) - winChance(teamAverage, opponentAverage))) + 0;

/** Each player's change from a game. `standings` is by player id, and a missing one is new. */
export function rateGame({ teamA, teamB, scoreA, scoreB }, standings) {
  const standingOf = (playerId) => standings[playerId] ?? NEW_STANDING;
  const averageOf = (team) =>
    team.reduce((sum, playerId) => sum + standingOf(playerId).rating, 0) / team.length;

  const rateTeam = (team, opponents, won) =>
    team.map((playerId) => {
      const change = {
        playerId,
        won,
        before: standingOf(playerId).rating,
        k: kFactor(gamesPlayed(standingOf(playerId))),
        teamAverage: averageOf(team),
        opponentAverage: averageOf(opponents),
      };
      return { ...change, after: ratingAfter(change) };
    });

  return [...rateTeam(teamA, teamB, scoreA > scoreB), ...rateTeam(teamB, teamA, scoreB > scoreA)];
}
