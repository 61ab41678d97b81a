/** What importing each of a file's movies would do. Nothing here changes any data. */
import type { Rows } from '../../lib/rows';
import { eachInSteps, mapInSteps, type Task } from '../../lib/task';
import { spokenStars, sentences } from '../../lib/text';
import { isSeenMark, viewingsByMovie } from '../../library/diary';
import { wasPrivate } from '../../library/ratingRules';
import type { UnansweredRow } from '../../model/imports';
import type { ImportMatch, MyRating, Viewing } from '../../model/library';
import { settler, type Choice, type Settled } from './answers';
import type { FileRow } from './fileRow';
import type { Match } from './match';
import { laterRated } from './matchRows';
import type { Prepared } from './prepare';
import { stillUnanswered } from './unanswered';
import { weighViewings } from './viewings';
import { weighRating } from './weighRating';

export type Outcome = 'new' | 'changed' | 'unchanged' | 'doubtful' | 'skipped';

export interface Entry {
  match: Match;
  outcome: Outcome;
  remark: string;
  /** The owner's rating, where they must say whether it or the file's stands. */
  rival?: MyRating;
  rates?: boolean;
  /** Whether that rating is shared, where the import has no say in it. */
  staysShared?: boolean;
  /** The row that puts the movie on the watchlist. */
  lists?: FileRow;
  unlists?: boolean;
  viewings: Viewing[];
}

export interface Plan extends Record<Outcome, Entry[]> {
  /** The owner's answers that are not stored yet. */
  answers: ImportMatch[];
  /** What waits for an answer afterwards. */
  unanswered: Rows<UnansweredRow>;
}

export const entriesToWrite = (plan: Plan) => plan.new.concat(plan.changed);

/** A doubt for which Foyer knows no other movie than the one in hand. */
export const hasNoAlternative = ({ match: { doubt, options, movie } }: Entry) =>
  !!doubt && options.length === 1 && options[0] === movie;

const withoutEffect = (
  match: Match,
  outcome: Outcome,
  remark: string,
): Entry => ({ match, outcome, remark, viewings: [] });

const skipped = (row: FileRow, flaw: string) =>
  withoutEffect(
    { row: { ...row, flaw }, rows: [row], movie: row.movie, options: [] },
    'skipped',
    flaw,
  );

/** Returns what weighs one settled movie against the library. */
function* weigher({ base }: Prepared, now: number) {
  const diary = yield* viewingsByMovie(base.diary);
  const staysPrivate = wasPrivate(base);

  return ({ match, choice, remark }: Settled, latest: FileRow): Entry => {
    const { row, rows, movie } = match;
    const mine = base.ratings.get(movie.id);
    const verdict = weighRating(
      row === latest ? row : { ...row, stars: null },
      mine,
      choice.stars,
      now,
    );
    if (verdict.outcome === 'doubtful') {
      return {
        ...withoutEffect(match, 'doubtful', verdict.remark!),
        rival: mine,
      };
    }
    const rates = verdict.outcome !== 'unchanged';
    const held = diary.get(movie.id) ?? [];
    const { viewings, keepsOwnNote } = weighViewings(
      match,
      held,
      !!mine || latest.stars !== null,
    );
    // Two of the file's titles can turn out to be one movie.
    diary.set(movie.id, viewings.concat(held));

    const wish = rows.find(({ list }) => list === 'watchlist');
    const isListed = base.watchlist.has(movie.id);
    const lists = isListed ? undefined : wish;
    const unlists = rates && isListed && !wish;
    const staysShared = rates
      ? (mine?.shared ?? (staysPrivate(movie) ? false : undefined))
      : undefined;
    return {
      match,
      outcome:
        !rates && (lists || viewings.length > 0) ? 'new' : verdict.outcome,
      remark: sentences(
        verdict.remark,
        staysShared !== undefined &&
          `It stays ${staysShared ? 'shared' : 'private'}.`,
        unlists && 'It comes off your watchlist.',
        keepsOwnNote && 'You keep your own note.',
        match.note,
        rows.find(one => one.remark)?.remark,
        remark,
      ),
      rival: verdict.rival,
      rates,
      staysShared,
      lists,
      unlists,
      viewings,
    };
  };
}

export function* planImport(
  prepared: Prepared,
  choices: Rows<Choice>,
  now: number,
): Task<Plan> {
  const settled = yield* mapInSteps(
    prepared.matches,
    settler(prepared, choices),
  );
  const isTaken = ({ match, choice }: Settled) =>
    !match.doubt && choice.movie !== null;
  const latestRows = new Map<string, FileRow>();
  yield* eachInSteps(settled.filter(isTaken), ({ match: { row, movie } }) =>
    latestRows.set(movie.id, laterRated(latestRows.get(movie.id) ?? row, row)),
  );
  const weigh = yield* weigher(prepared, now);

  function entriesOf(one: Settled): Entry[] {
    const { match, choice } = one;
    if (choice.movie === null) {
      const remark = sentences('You left it out.', one.remark);
      return [withoutEffect(match, 'skipped', remark)];
    }
    if (match.doubt) {
      return [withoutEffect(match, 'doubtful', match.doubt)];
    }
    const latest = latestRows.get(match.movie.id)!;
    const outdated = match.rows.filter(
      row => row.stars !== null && row !== latest && isSeenMark(row),
    );
    return [weigh(one, latest)].concat(
      outdated.map(row =>
        skipped(
          row,
          `A duplicate. The latest rating in the file, ${spokenStars(latest.stars!)}, is used.`,
        ),
      ),
    );
  }

  const entries: Record<Outcome, Entry[]> = {
    new: [],
    changed: [],
    unchanged: [],
    doubtful: [],
    skipped: yield* mapInSteps(prepared.flawed, row => skipped(row, row.flaw!)),
  };
  yield* eachInSteps(
    settled,
    one => entriesOf(one).forEach(entry => entries[entry.outcome].push(entry)),
    50,
  );
  return {
    ...entries,
    answers: settled.flatMap(({ answer }) => answer ?? []),
    unanswered: yield* stillUnanswered(
      prepared.base.unanswered,
      prepared.matches,
      new Set(entries.doubtful.map(({ match }) => match.row.key)),
    ),
  };
}
