/** A club's sheet holds every member's ratings, and only the owner knows which are theirs. */
import { uniq, uniqBy } from 'es-toolkit/array';
import { mean, sum } from 'es-toolkit/math';
import { placesOf, type Columns } from './columns';
import type { Table } from './csv';
import { Question, type Answers } from './question';
import { quoted } from '../fileError';
import { readScore } from './stars';

const ROWS_SAMPLED = 50;
const MAX_OPTIONS = 30;
const ROW_NUMBERS = /^\s*(#|no\.?|nr\.?|rank|week)?\s*$/i;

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

/** For a sheet that may have a column for each member. */
export function ownRatingColumn(
  { header, rows }: Table,
  { column }: Answers,
): number | undefined {
  if (column) {
    return column === 'none' ? undefined : Number(column) - 1;
  }
  const places = placesOf(header);
  const sample = rows.slice(0, ROWS_SAMPLED);
  const holdsScores = (at: number, highest: number) =>
    sample.some(row => (scoreAt(row, at) ?? Infinity) <= highest);
  const isOwn = places.ownRating.length > 0;
  const headed = isOwn ? places.ownRating : places.rating;
  const scored = headed.filter(at => holdsScores(at, 100));
  const known = Object.values(places).flat();
  // A number in a Letterboxd review or tag is nobody's rating.
  const members =
    isOwn || places.uri.length > 0
      ? []
      : header.flatMap((cell, at) =>
          !ROW_NUMBERS.test(cell) && !known.includes(at) && holdsScores(at, 20)
            ? at
            : [],
        );
  const others = scored.every(at => isPooled(sample, at, members))
    ? members
    : [];
  if (scored.length <= 1 && others.length === 0) {
    return scored[0] ?? headed[0];
  }
  throw new Question('column', 'Which column holds your own ratings?', {
    ...Object.fromEntries(
      scored
        .concat(others)
        .slice(0, MAX_OPTIONS)
        .map(at => [at + 1, quoted(header[at]!)]),
    ),
    none: 'None of them',
  });
}

export const raterKey = (name: string) => name.trim().toLowerCase();

/** For a sheet with a row for each member, as a movie under two names shows. */
export function ownRater(
  { rows }: Table,
  { rater, rating, title }: Columns,
  answers: Answers,
): string | undefined {
  if (
    rater === undefined ||
    rating === undefined ||
    title === undefined ||
    rater === title
  ) {
    return undefined;
  }
  if (answers.rater) {
    return raterKey(answers.rater);
  }
  const signed = rows.filter(row => row[rater]?.trim());
  const titles = uniq(signed.map(row => row[title]));
  const verdicts = uniq(
    signed.map(row => `${row[title]}\n${raterKey(row[rater]!)}`),
  );
  if (verdicts.length === titles.length) {
    return undefined;
  }
  const names = uniqBy(
    signed.map(row => row[rater]!.trim()),
    raterKey,
  );
  throw new Question(
    'rater',
    'This file holds ratings by several people. Which are yours?',
    Object.fromEntries(
      names.slice(0, MAX_OPTIONS).map(name => [name, quoted(name)]),
    ),
  );
}
