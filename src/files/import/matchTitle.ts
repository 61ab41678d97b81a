/** What the matcher's answer means for a row that has no IMDb id. */
import type { Movie } from '../../model/movie';
import { hashOf } from '../../lib/random';
import type { Doubt, TitleMatch } from '../../movies/matcher/matcher';
import { idApartFromNamesakes } from '../../movies/movieId';
import { hasOwnLink, type FileRow } from './fileRow';
import { certain, doubtful, likely, type Match } from './match';
import { quoted } from '../fileError';

const REMARKS: Record<Doubt, (written: Movie) => string> = {
  namesakes: () => 'More than one movie has this title and year.',
  noYear: () => 'The file gives no year.',
  year: ({ year }) => `The file says ${year}.`,
  director: ({ director }) => `The file says it is by ${quoted(director)}.`,
  wording: ({ title }) => `The file says ${quoted(title)}.`,
  spelling: ({ title }) => `The file spells it ${quoted(title)}.`,
};

/** The row's own movie, under an id that is never joined to a namesake's. */
const apart = ({ movie, key }: FileRow): Movie => ({
  ...movie,
  id: idApartFromNamesakes(movie.id, hashOf(key).toString(36)),
});

export function matchByTitle(
  row: FileRow,
  { movies, confidence, doubt }: TitleMatch,
  hasTwin: boolean,
): Match {
  const written = row.movie;
  if (hasTwin || doubt === 'namesakes' || doubt === 'director') {
    const remark = REMARKS[hasTwin ? 'namesakes' : doubt!](written);
    return doubtful(row, remark, movies, apart(row));
  }
  // A site that gives a link but no year means a movie that is not out yet.
  if (written.year === null && (hasOwnLink(row) || confidence === 'none')) {
    return doubtful(row, REMARKS.noYear(written), movies);
  }
  if (!doubt) {
    return certain(row, movies[0] ?? written);
  }
  const remark = REMARKS[doubt](written);
  return confidence === 'likely'
    ? { ...likely(row, movies[0]!, remark), options: movies.concat(written) }
    : doubtful(row, remark, movies);
}
