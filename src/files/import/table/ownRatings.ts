/** A club's sheet holds every member's ratings, and only the owner knows which are theirs. */
import { uniq, uniqBy } from 'es-toolkit/array';
import { mean, sum } from 'es-toolkit/math';
import { quoted } from '../../fileError';
import { readScore } from '../cells/stars';
import {
  answerTo,
  NONE_OPTION,
  Question,
  type Answers,
  type Setting,
} from '../question';
import type { Heading } from './columns';
import { columnOptions, type Table } from './table';

const ROWS_SAMPLED = 50;
const MAX_RATERS = 200;

const scoreAt = (row: string[], at: number) => readScore(row[at] ?? '')?.value;

/** Whether a column is only the total or the average of the members' columns. */
const isPooled = (rows: string[][], at: number, members: number[]) =>
  members.length > 1 &&
  rows.every(row => {
    const pooled = scoreAt(row, at);
    const scores = members.flatMap(member => scoreAt(row, member) ?? []);
    return (
      !pooled ||
      [sum(scores), mean(scores)].some(all => Math.abs(all - pooled) < 0.1)
    );
  });

/** An unnamed column that only numbers the rows. */
const isNumbering = ({ header, samples }: Table, at: number) =>
  at === 0 &&
  !header[at] &&
  samples[at]!.every(
    (value, row, [first]) => Number(value) === Number(first) + row,
  );

/** `scored` are the columns that hold marks, and `spare` those of them with no known heading. */
export function ownRatingColumn(
  table: Table,
  {
    places,
    scored,
    spare,
  }: { places: Record<Heading, number[]>; scored: number[]; spare: number[] },
): number | undefined {
  const holdsMarks = (at: number) => scored.includes(at);
  // An old IMDb export made while signed out says "Ana rated" for "You rated".
  const own = places.ownRating.concat(
    scored.filter(at => table.header[at]!.endsWith(' rated')),
  );
  const headed = own.length > 0 ? uniq(own) : places.rating;
  const sure = headed.filter(holdsMarks);
  const unsure = places.maybeRating.filter(holdsMarks);
  const members =
    own.length > 0
      ? []
      : unsure.concat(spare).filter(at => !isNumbering(table, at));
  const sample = table.rows.slice(0, ROWS_SAMPLED);
  const offered = sure.every(at => isPooled(sample, at, members))
    ? sure.concat(members)
    : sure;
  if (
    offered.length === 0 ||
    (offered.length === 1 && !spare.includes(offered[0]!))
  ) {
    return offered[0] ?? headed[0];
  }
  throw new Question(
    'column',
    'Which column holds your own ratings?',
    columnOptions(
      table,
      offered.sort((a, b) => a - b),
    ).concat(NONE_OPTION),
  );
}

export const raterKey = (name = '') => name.trim().toLowerCase();

/** For a sheet with a row for each member, as a movie under two names shows. */
export function ownRater(
  { rows }: Table,
  { rater, title }: { rater?: number; title?: number },
  answers: Answers,
): Setting | undefined {
  if (rater === undefined || title === undefined) {
    return undefined;
  }
  const signed = rows.filter(row => raterKey(row[rater]));
  const options = uniqBy(
    signed.map(row => row[rater]!.trim()),
    raterKey,
  ).map(name => ({ value: raterKey(name), label: quoted(name) }));
  const chosen = answerTo(
    'rater',
    { rater: answers.rater && raterKey(answers.rater) },
    options,
  );
  const offered = options.filter(
    ({ value }, at) => at < MAX_RATERS || value === chosen,
  );
  if (chosen) {
    return { topic: 'rater', chosen, options: offered };
  }
  const titles = uniq(signed.map(row => row[title]));
  const verdicts = uniq(
    signed.map(row => `${row[title]}\n${raterKey(row[rater])}`),
  );
  if (verdicts.length === titles.length) {
    return undefined;
  }
  throw new Question(
    'rater',
    'This file is about several people. Which are you?',
    offered,
  );
}
