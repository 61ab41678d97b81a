/** The ratings as they travel, and what makes a phone refuse them. */
import { utf8toString } from '@exodus/bytes/utf8.js';
import { once } from 'es-toolkit/function';
import { z } from 'zod';
import { fail } from './channel/channelError';
import { inflate } from './channel/compression';
import { MAX_ALIAS_LENGTH } from '../people/alias';
import { parseJson } from '../lib/json';
import type { Movie } from '../model/movie';
import { cursorSchema } from '../model/people';
import { starsSchema } from '../model/values';
import { eachInSteps, type Task } from '../lib/task';
import { cleanText } from '../lib/text';
import { isMovieYear, MOVIE_LIMITS } from '../movies/movie';
import { idAgreeingWithName } from '../movies/movieId';

export const PAYLOAD_VERSION = 1;
export const PAYLOAD_LIMITS = { ratings: 5000, formerIds: 20_000 };

export const aliasSchema = z
  .string()
  .max(MAX_ALIAS_LENGTH)
  .overwrite(cleanText)
  .min(1);

const rowSchema = z.object({
  movieId: z.string().max(MOVIE_LIMITS.idChars),
  title: z.string().max(MOVIE_LIMITS.titleChars),
  year: z.number().refine(isMovieYear).nullable(),
  genres: z
    .array(z.string().max(MOVIE_LIMITS.genreChars))
    .max(MOVIE_LIMITS.genres),
  stars: starsSchema,
  updatedAt: z.iso.datetime(),
});
const compiledRowSchema = once(() => z.compile(rowSchema));

const versionSchema = z.object({ v: z.number() });

/** Its rows are checked afterwards, a few at a time. */
const envelopeSchema = versionSchema.extend({
  peerId: z.string(),
  alias: aliasSchema,
  sentAt: z.iso.datetime(),
  ratings: z.custom<unknown[]>(
    rows => Array.isArray(rows) && rows.length <= PAYLOAD_LIMITS.ratings,
  ),
});

/** Parts the payload from its trailer. No JSON text holds this character. */
export const TRAILER_MARK = '\x1e';
const trailerSchema = z.object({
  /** Ids that the sender has since corrected or joined. Their ratings come under new ones. */
  formerIds: z
    .array(rowSchema.shape.movieId)
    .max(PAYLOAD_LIMITS.formerIds)
    .default([]),
  cursor: cursorSchema.optional(),
  /** How many more ratings the sender has for us. */
  remaining: z.int().min(0).default(0),
});
export type Trailer = z.infer<typeof trailerSchema>;

export type PayloadRow = z.infer<typeof rowSchema>;

export interface Sender {
  peerId: string;
  alias: string;
}

export interface ProvedPeer extends Sender {
  publicKey: string;
}

interface ReceivedRating {
  movie: Pick<Movie, 'id' | 'title' | 'year' | 'genres'>;
  stars: number;
  updatedAt: number;
}

export interface Received extends Trailer {
  alias: string;
  ratings: ReceivedRating[];
  /** By the sender's clock. */
  sentAt: number;
}

/** Throws at the first thing wrong, so a payload is taken whole or not at all. */
export function* unpack(
  packed: Uint8Array,
  provedPeerId: string,
): Task<Received> {
  const [text = '', trailer = '{}'] = utf8toString(
    yield* inflate(packed),
  ).split(TRAILER_MARK, 2);
  yield;
  const json = parseJson(text);
  if (check(versionSchema, json).v !== PAYLOAD_VERSION) {
    fail('unknownVersion');
  }
  const { peerId, alias, sentAt, ratings } = check(envelopeSchema, json);
  if (peerId !== provedPeerId) {
    refuse();
  }
  yield;

  const extras = check(trailerSchema, parseJson(trailer));
  const received: ReceivedRating[] = [];
  const ids = new Set<string>();
  yield* eachInSteps(ratings, value => {
    const rating = readRow(value);
    ids.add(rating.movie.id);
    // The title is what the sender saw, so it decides.
    rating.movie.id = idAgreeingWithName(rating.movie);
    received.push(rating);
  });
  return ids.size === received.length
    ? { ...extras, alias, ratings: received, sentAt: Date.parse(sentAt) }
    : refuse();
}

function readRow(value: unknown): ReceivedRating {
  const row = check(compiledRowSchema(), value);
  return {
    movie: {
      id: cleanText(row.movieId) || refuse(),
      title: cleanText(row.title) || refuse(),
      year: row.year,
      genres: row.genres.map(cleanText).filter(Boolean),
    },
    stars: row.stars,
    updatedAt: Date.parse(row.updatedAt),
  };
}

const check = <Value>(schema: z.ZodType<Value>, value: unknown) =>
  schema.safeParse(value).data ?? refuse();

const refuse = () => fail('garbled');
