import type { Movie } from '../../model/schemas';

/** One film in a shard's file. Lists are joined by `|`, and unknown text is empty. */
export type Row = [
  id: string,
  title: string,
  originalTitle: string,
  language: string,
  year: number,
  genres: string,
  director: string,
  actors: string,
  plot: string,
  fame: number,
  poster?: string,
];

const listIn = (text: string) => (text === '' ? [] : text.split('|'));

// By position, because Hermes destructures an array through a slow iterator.
export const movieOf = (row: Row, fetchedAt: number): Movie => ({
  id: row[0],
  title: row[1],
  year: row[4],
  genres: listIn(row[5]),
  director: row[6],
  actors: listIn(row[7]),
  plot: row[8],
  originalTitle: row[2] || null,
  language: row[3] || null,
  fame: row[9],
  posterUrl: row[10] ?? null,
  fetchedAt,
});
