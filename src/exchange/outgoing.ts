/** What leaves the phone. Nothing else in the app writes a payload. */
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { deflate, MAX_BYTES_INFLATED } from '../channel/compression';
import type { OwnData } from '../lib/data';
import type { Movie, MyRating } from '../lib/model';
import { remembered } from '../lib/remembered';
import { listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import { codePoints } from '../lib/text';
import { lostMovie, MOVIE_LIMITS } from '../movies/movie';
import { fitsOnAir } from './messages';
import {
  isMovieYear,
  MAX_RATINGS,
  PAYLOAD_VERSION,
  tidy,
  type Payload,
  type PayloadRow,
} from './payload';

export type Library = Pick<OwnData, 'ratings' | 'movies'>;
export type Sender = Pick<Payload, 'peerId' | 'alias'>;

export interface Parcel {
  bytes: Uint8Array;
  count: number;
}

/** The shared ratings, most recently updated first, up to the limit. */
export const outgoingRatings = remembered((ratings: Rows<MyRating>) =>
  listOf(ratings)
    .filter(({ shared, movieId }) => shared && canTravel(movieId))
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .slice(0, MAX_RATINGS),
);

export const tallyOutgoing = remembered((ratings: Rows<MyRating>) => {
  const sent = outgoingRatings(ratings).length;
  const kept = listOf(ratings).filter(({ shared }) => !shared).length;
  return { sent, kept, leftOut: ratings.size - sent - kept };
});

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

export function* pack(
  { ratings, movies }: Library,
  { peerId, alias }: Sender,
  now: number,
): Task<Parcel> {
  const rows: PayloadRow[] = [];
  yield* eachInSteps(outgoingRatings(ratings), rating =>
    rows.push(outgoingRow(rating, movies)),
  );
  return yield* packToFit({
    v: PAYLOAD_VERSION,
    peerId,
    alias,
    sentAt: new Date(now).toISOString(),
    ratings: rows,
  });
}

/** Thousands of very long titles can pass a size limit. The oldest then stay behind. */
function* packToFit(payload: Payload): Task<Parcel> {
  const count = payload.ratings.length;
  const text = JSON.stringify(payload);
  yield;
  const json = utf8fromString(text);
  yield;
  const bytes = json.length <= MAX_BYTES_INFLATED && (yield* deflate(json));
  return bytes && fitsOnAir(bytes)
    ? { bytes, count }
    : yield* packToFit({
        ...payload,
        ratings: payload.ratings.slice(0, Math.floor(count * 0.75)),
      });
}

function clip(text: string, limit: number) {
  const clean = tidy(text);
  return clean.length <= limit
    ? clean
    : codePoints(clean).slice(0, limit).join('');
}

/** An id that had to be cut would name another movie. */
const canTravel = (id: string) => clip(id, MOVIE_LIMITS.idChars) === id;
