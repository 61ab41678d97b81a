/** What leaves the phone. The payload and its preview are both made from these. */
import type { MyRating } from '../model/library';
import type { Movie } from '../model/movie';
import { memoizeWeak } from '../lib/memoize';
import { listOf, type Rows } from '../lib/rows';
import { cleanText, codePoints } from '../lib/text';
import { isMovieYear, lostMovie, MOVIE_LIMITS } from '../movies/movie';
import { PAYLOAD_LIMITS, type PayloadRow } from './payload';

export const isOutgoing = ({ shared, movieId }: MyRating) =>
  shared && canTravel(movieId);

export const latestFirst = (a: MyRating, b: MyRating) =>
  b.revision - a.revision;

/** Every rating that can be sent, in the order that they go. */
export const outgoingRatings = memoizeWeak((ratings: Rows<MyRating>) =>
  listOf(ratings).filter(isOutgoing).sort(latestFirst),
);

/** For a first exchange with someone. `later` ones go in further exchanges. */
export const tallyOutgoing = memoizeWeak((ratings: Rows<MyRating>) => {
  const all = listOf(ratings);
  const outgoing = all.filter(isOutgoing).length;
  const sent = Math.min(outgoing, PAYLOAD_LIMITS.ratings);
  const kept = all.filter(({ shared }) => !shared).length;
  return { sent, kept, later: outgoing - sent };
});

/** The ids that these ratings were once shared under, unless another shared rating has one now. */
export const formerIdsOf = (sent: MyRating[], ratings: Rows<MyRating>) =>
  sent
    .flatMap(({ sharedAs = [] }) => sharedAs)
    .filter(id => !ratings.get(id)?.shared && canTravel(id));

/** Cut to the limits, since one overlong title would spoil the whole payload. */
export function outgoingRow(
  { movieId, stars, updatedAt }: MyRating,
  movies: Rows<Movie>,
): PayloadRow {
  const { title, year, genres } = movies.get(movieId) ?? lostMovie(movieId);
  return {
    movieId,
    title: clip(title, MOVIE_LIMITS.titleChars) || movieId,
    year: year !== null && isMovieYear(year) ? year : null,
    genres: genres
      .slice(0, MOVIE_LIMITS.genres)
      .map(genre => clip(genre, MOVIE_LIMITS.genreChars)),
    stars,
    updatedAt: new Date(updatedAt).toISOString(),
  };
}

function clip(text: string, limit: number) {
  const clean = cleanText(text);
  return clean.length <= limit
    ? clean
    : codePoints(clean).slice(0, limit).join('');
}

/** An id that had to be cut would name another movie. */
const canTravel = (id: string) => clip(id, MOVIE_LIMITS.idChars) === id;
