/** A movie's labels as a vector x, in which alike movies are near each other. */
import { clamp } from 'es-toolkit/math';
import { AUDIENCES, AXES, MOODS, THEMES } from '../../model/labels';
import type { Movie } from '../../model/movie';
import { GENRES } from '../../movies/movie';
import type { SparseMatrix } from './sparseMatrix';

const SCALES = {
  audiences: 1,
  tags: 0.7,
  genres: 0.4,
  axes: 0.18,
  acclaim: 0.3,
  popularity: 0.2,
  decade: 0.7,
  subtitled: 0.7,
};

const FIRST_DECADE = 1920;
const DECADES = 12;

let width = 0;
const reserve = (count: number) => (width += count) - count;
const numbered = (words: readonly string[]) =>
  new Map(words.map(word => [word, reserve(1)]));

const AUDIENCE_IDS = numbered(AUDIENCES);
const TAG_IDS = numbered([...MOODS, ...THEMES]);
const GENRE_IDS = numbered(GENRES);
const FIRST_AXIS_ID = reserve(AXES.length);
const FIRST_DECADE_ID = reserve(DECADES + 1);
const ACCLAIM_ID = reserve(1);
const POPULARITY_ID = reserve(1);
const SUBTITLED_ID = reserve(1);

export const LABEL_WIDTH = width;

/** Steps from a decent movie. One that the catalogue lacks is taken to be so-so. */
export const acclaimOf = ({ acclaim = 5 }: Movie) => acclaim - 6;

/** Steps from a fairly known movie. One that the catalogue lacks is on the lowest. */
export const popularityOf = ({ popularity = 0.25 }: Movie) =>
  (popularity < 1 ? 1 + Math.log2(popularity) : popularity) - 5;

const MIDDLE_DIGIT = '5'.charCodeAt(0);

export function addLabelRow(matrix: SparseMatrix, movie: Movie) {
  const { audiences, tags, genres, axes, year, language } = movie;
  putWords(matrix, genres, GENRE_IDS, SCALES.genres);
  if (axes) {
    putWords(matrix, audiences, AUDIENCE_IDS, SCALES.audiences);
    putWords(matrix, tags, TAG_IDS, SCALES.tags);
    for (let axis = 0; axis < AXES.length; axis++) {
      const steps = axes.charCodeAt(axis) - MIDDLE_DIGIT;
      if (steps) {
        matrix.put(FIRST_AXIS_ID + axis, SCALES.axes * steps);
      }
    }
    matrix.put(ACCLAIM_ID, SCALES.acclaim * acclaimOf(movie));
  }
  matrix.put(POPULARITY_ID, SCALES.popularity * popularityOf(movie));
  if (language && language !== 'en') {
    matrix.put(SUBTITLED_ID, SCALES.subtitled);
  }
  if (year) {
    // 1994 is 60% 1990 and 40% 2000.
    const position = clamp((year - FIRST_DECADE) / 10, 0, DECADES - 1);
    const id = FIRST_DECADE_ID + Math.floor(position);
    matrix.put(id, SCALES.decade * (1 - (position % 1)));
    matrix.put(id + 1, SCALES.decade * (position % 1));
  }
  matrix.endRow();
}

function putWords(
  matrix: SparseMatrix,
  words: readonly string[] | undefined,
  ids: Map<string, number>,
  scale: number,
) {
  for (let at = 0; words && at < words.length; at++) {
    const id = ids.get(words[at]!);
    if (id !== undefined) {
      matrix.put(id, scale / Math.sqrt(words.length));
    }
  }
}

/** ‖x(item) − x(other)‖², for any other item. */
export function distanceFrom(labels: SparseMatrix, item: number) {
  const x = new Float64Array(LABEL_WIDTH);
  labels.addTo(x, item, 1);
  const norm = labels.squaredNorm(item);
  return (other: number) =>
    norm + labels.squaredNorm(other) - 2 * labels.dot(other, x);
}
