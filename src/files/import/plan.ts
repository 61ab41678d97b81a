/** What importing each row would do. Nothing here changes any data. */
import type { OwnData } from '../../model/data';
import { compareMoments, type Moment } from '../../lib/dates';
import type { MyRating } from '../../model/library';
import type { Movie } from '../../model/movie';
import type { Rows } from '../../lib/rows';
import { eachInSteps, type Task } from '../../lib/task';
import { spokenStars } from '../../lib/text';
import { seenMovies } from '../../library/diary';
import { sentences, type Match } from './match';
import type { Prepared } from './prepare';

export type Outcome = 'new' | 'changed' | 'unchanged' | 'doubtful' | 'skipped';

/** The owner's word on a row. */
export interface Choice {
  /** Null leaves the row out. */
  movie?: Movie | null;
  /** Whose stars stand, where dates cannot tell. */
  stars?: 'mine' | 'file';
}

export interface Entry {
  match: Match;
  outcome: Outcome;
  remark: string;
  /** The owner's rating, where they must say whether it or the row's stands. */
  rival?: MyRating;
  rates?: boolean;
  lists?: boolean;
  marksSeen?: boolean;
}

/** Every row of the file, under its outcome. */
export type Plan = Record<Outcome, Entry[]>;

/** Above zero if `a` is later. Zero if either is unknown, or a day holds both. */
const lead = (a: Moment | null, b: Moment | null) =>
  a === null || b === null ? 0 : compareMoments(a, b);

function settle(match: Match, choice?: Choice): Match {
  if (choice?.movie === undefined) {
    return match;
  }
  const { row, options } = match;
  return choice.movie
    ? { row, options, movie: choice.movie }
    : { row: { ...row, flaw: 'You left it out.' }, options, movie: row.movie };
}

function weighRating(
  match: Match,
  mine: MyRating | undefined,
  now: number,
  choice?: Choice,
): Entry {
  const { stars, ratedAt, note } = match.row;
  const entry = (
    outcome: Outcome,
    remark?: string,
    rival?: MyRating,
  ): Entry => ({
    match,
    outcome,
    remark: sentences(remark, match.note, note),
    rival,
    rates: outcome === 'new' || outcome === 'changed',
  });
  if (!mine || mine.stars === stars) {
    return entry(mine ? 'unchanged' : 'new');
  }
  const yours = spokenStars(mine.stars);
  // A date in the future says nothing about which came last.
  const order = lead(ratedAt, now) > 0 ? 0 : lead(ratedAt, mine.ratedAt);
  const rival = order === 0 ? mine : undefined;
  if (rival && !choice?.stars) {
    return entry(
      'doubtful',
      `You gave it ${yours}, and the dates do not tell which is newer.`,
      rival,
    );
  }
  return (rival ? choice?.stars === 'file' : order > 0)
    ? entry('changed', `Replaces your ${yours}.`, rival)
    : entry(
        'unchanged',
        `You keep your ${rival ? '' : 'newer '}${yours}.`,
        rival,
      );
}

/** Of a movie's rows, the one that speaks for it. A rewatch replaces an earlier rating. */
function* findSpeakers(matches: Match[]) {
  const speakers = {
    rating: new Map<string, Match>(),
    watchlist: new Map<string, Match>(),
    seen: new Map<string, Match>(),
  };
  yield* eachInSteps(matches, match => {
    const { row, movie, doubt } = match;
    if (row.flaw || doubt) {
      return;
    }
    const earlier = speakers.rating.get(movie.id)?.row;
    if (
      row.stars !== null &&
      (!earlier || lead(row.ratedAt ?? 0, earlier.ratedAt ?? 0) >= 0)
    ) {
      speakers.rating.set(movie.id, match);
    }
    if (row.list && !speakers[row.list].has(movie.id)) {
      speakers[row.list].set(movie.id, match);
    }
  });
  return speakers;
}

function markSeen(match: Match, { ratings, diary }: OwnData): Entry {
  const marksSeen =
    !ratings.has(match.movie.id) && !seenMovies(diary).has(match.movie.id);
  return {
    match,
    outcome: marksSeen ? 'new' : 'unchanged',
    remark: match.note ?? '',
    marksSeen,
  };
}

export function* planImport(
  { base, matches }: Prepared,
  choices: Rows<Choice>,
  now: number,
): Task<Plan> {
  const settled = matches.map(match =>
    settle(match, choices.get(match.row.key)),
  );
  const speakers = yield* findSpeakers(settled);

  function entryOf(match: Match): Entry {
    const { row, movie, doubt, note = '' } = match;
    if (row.flaw || doubt) {
      return {
        match,
        outcome: row.flaw ? 'skipped' : 'doubtful',
        remark: row.flaw ?? doubt!,
      };
    }
    const rating = speakers.rating.get(movie.id);
    const listed = speakers.watchlist.get(movie.id) === match;
    const lists = listed && !base.watchlist.has(movie.id);
    if (rating === match) {
      const entry = weighRating(
        match,
        base.ratings.get(movie.id),
        now,
        choices.get(row.key),
      );
      return lists
        ? {
            ...entry,
            lists,
            outcome: entry.outcome === 'unchanged' ? 'new' : entry.outcome,
          }
        : entry;
    }
    if (listed) {
      return {
        match,
        outcome: lists ? 'new' : 'unchanged',
        remark: note,
        lists,
      };
    }
    return !rating && speakers.seen.get(movie.id) === match
      ? markSeen(match, base)
      : { match, outcome: 'skipped', remark: duplicateRemark(rating) };
  }

  const plan: Plan = {
    new: [],
    changed: [],
    unchanged: [],
    doubtful: [],
    skipped: [],
  };
  yield* eachInSteps(
    settled,
    match => {
      const entry = entryOf(match);
      plan[entry.outcome].push(entry);
    },
    50,
  );
  return plan;
}

const duplicateRemark = (rating?: Match) =>
  rating
    ? `A duplicate. The latest rating in the file, ${spokenStars(rating.row.stars!)}, is used.`
    : 'A duplicate of another row.';
