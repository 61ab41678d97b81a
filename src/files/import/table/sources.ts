/** What kind of file a table is, by its headings. */
import { FileError, quoted } from '../../fileError';
import type { FileRow } from '../fileRow';
import { headingOf } from './columns';

export interface Source {
  name: string;
  /** The service's own. Without it, a history of fives out of ten would read as raves. */
  scale?: number;
  /** What an unrated movie is, in a file that has a rating column. */
  unrated?: FileRow['list'];
}

/** Each with the headings, folded, that together only its exports have. */
const SOURCES: [string, Source][] = [
  ['foyerid', { name: 'Foyer', scale: 5, unrated: 'seen' }],
  ['const', { name: 'IMDb', scale: 10 }],
  ['letterboxduri', { name: 'Letterboxd', scale: 5, unrated: 'seen' }],
  ['averagerating imdbid movieid', { name: 'MovieLens', scale: 5 }],
  ['simklid', { name: 'Simkl', scale: 10 }],
  ['tmdbid yourrating seasonnumber', { name: 'TMDB', scale: 10 }],
  ['filmname minireview', { name: 'Criticker', scale: 100 }],
  ['mediaid source mediatype', { name: 'Yamtrack', scale: 10 }],
  ['tmdbid imdbid userrating', { name: 'Movary', scale: 10 }],
  ['globalrating userrating', { name: 'Filmweb', scale: 10 }],
  ['traktid', { name: 'Trakt', scale: 10 }],
];

export const SPREADSHEET: Source = { name: 'Spreadsheet' };

export function sourceOf(header: string[]): Source {
  const found = header.map(headingOf);
  const fits = (headings: string) =>
    headings.split(' ').every(heading => found.includes(heading));
  return SOURCES.find(([headings]) => fits(headings))?.[1] ?? SPREADSHEET;
}

const ONLY_OF_MOVIES =
  /movie|film|imdb|tmdb|^const$|letterboxd|director|watch|cinema/;
/** These have titles, years and ratings too, and many share a name with a movie. */
const OTHER_WORKS = {
  books: /isbn|^book(id|shelves)|^authors?$|^(numberof)?pages$/,
  music: /^(artist|album|track)(name)?s?$/,
};
/** A club's sheet can have these beside its ratings. */
const OTHER_RECORDS = {
  contacts: /phone|^email|^(mobile|birthday|surname|(first|last|given)name)$/,
  payments:
    /^(amount|balance|debit|credit|iban|payee|(money|paid)(in|out))$|^transaction/,
};

export function refuseOtherThings(header: string[]) {
  const found = header.map(headingOf);
  if (found.some(heading => ONLY_OF_MOVIES.test(heading))) {
    return;
  }
  const isRated = found.some(heading => /rating|score|stars/.test(heading));
  const others = isRated ? OTHER_WORKS : { ...OTHER_WORKS, ...OTHER_RECORDS };
  Object.entries(others).forEach(([things, headings]) => {
    const telling = header[found.findIndex(heading => headings.test(heading))];
    if (telling) {
      throw new FileError(
        `This looks like a list of ${things}, not movies: it has the heading ${quoted(telling)}. If it does list movies, head their column “Movie”.`,
      );
    }
  });
}
