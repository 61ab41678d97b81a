import type { Movie } from '../../model/schemas';

/** One film in a shelf's file. Lists are joined by `|`, and unknown text is empty. */
export type Line = [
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
export const movieOf = (line: Line, fetchedAt: number): Movie => ({
  id: line[0],
  title: line[1],
  year: line[4],
  genres: listIn(line[5]),
  director: line[6],
  actors: listIn(line[7]),
  plot: line[8],
  originalTitle: line[2] || null,
  language: line[3] || null,
  fame: line[9],
  posterUrl: line[10] ?? null,
  fetchedAt,
});
