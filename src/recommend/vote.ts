/** Approval voting: everyone ticks each movie that they would gladly watch. */

export const MIN_SHORTLIST = 2;
export const MAX_SHORTLIST = 6;

/** The ids that one person ticked. */
export type Ballot = readonly string[];

/** Most votes first, and then in the shortlist's order. */
export const tally = (
  shortlist: readonly string[],
  ballots: readonly Ballot[],
) =>
  shortlist
    .map((movieId, place) => ({
      movieId,
      place,
      votes: ballots.filter(ballot => ballot.includes(movieId)).length,
    }))
    .sort((a, b) => b.votes - a.votes || a.place - b.place);
