import { memoize } from 'es-toolkit/function';
import type { Labels } from '../../model/labels';
import type { Movie } from '../../model/movie';

/** One film in a shard. Lists are joined by `|`. What is unknown is empty, or 0. */
export type Row = [
  id: string,
  title: string,
  year: number,
  originalTitle: string,
  otherTitles: string,
  language: string,
  countries: string,
  runtime: number,
  genres: string,
  director: string,
  actors: string,
  plot: string,
  acclaim: number,
  popularity: number,
  axes: string,
  audiences: string,
  tags: string,
  poster?: string,
];

const listIn = (text: string) => (text === '' ? [] : text.split('|'));
/** For lists that thousands of films have in common. */
const sharedListIn = memoize(listIn);

/**
 * A view of a row, so that 20,000 films cost little more than their text.
 * Spreading it loses the getters: copy `toJSON()` instead.
 */
export class CatalogueMovie implements Movie {
  readonly id: string;
  readonly title: string;
  readonly year: number;

  constructor(
    private readonly row: Row,
    readonly fetchedAt: number,
  ) {
    // By position, because Hermes destructures an array through a slow iterator.
    this.id = row[0];
    this.title = row[1];
    this.year = row[2];
  }

  get originalTitle() {
    return this.row[3] || null;
  }
  get otherTitles() {
    return listIn(this.row[4]);
  }
  get language() {
    return this.row[5] || null;
  }
  get countries() {
    return sharedListIn(this.row[6]);
  }
  get runtime() {
    return this.row[7] || undefined;
  }
  get genres() {
    return sharedListIn(this.row[8]);
  }
  get director() {
    return this.row[9];
  }
  get actors() {
    return listIn(this.row[10]);
  }
  get plot() {
    return this.row[11];
  }
  get acclaim() {
    return this.row[12] || undefined;
  }
  get popularity() {
    return this.row[13] || undefined;
  }
  get axes() {
    return this.row[14] || undefined;
  }
  get audiences() {
    return sharedListIn(this.row[15]) as Labels['audiences'];
  }
  get tags() {
    return listIn(this.row[16]) as Labels['tags'];
  }
  get posterUrl() {
    return this.row[17] ?? null;
  }

  toJSON(): Movie {
    const { id, title, year, originalTitle, otherTitles, language } = this;
    const { countries, runtime, genres, director, actors, plot } = this;
    const { acclaim, popularity, axes, audiences, tags } = this;
    const { posterUrl, fetchedAt } = this;
    return {
      ...{ id, title, year, originalTitle, otherTitles, language },
      ...{ countries, runtime, genres, director, actors, plot },
      ...{ acclaim, popularity, axes, audiences, tags },
      ...{ posterUrl, fetchedAt },
    };
  }
}
