/** Finds the catalogue's movie where a file words its title another way. */
import { groupBy } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';
import type { Movie } from '../../model/movie';
import { listOf, type Rows } from '../../lib/rows';
import { formsOf, isArticle, plainWords } from '../../movies/search/words';

export interface Rewordings {
  probable: Movie[];
  /** As often another movie: "Steve Jobs: The Man in the Machine", "The Watcher". */
  possible: Movie[];
}

const BETWEEN_PARTS = /(?: or)?: | [-–—] | \(/;
/** Another name, as in "City of God (Cidade de Deus)". */
const BRACKETED = / \(.*\)$/;

/** "The Matrix" for "Matrix, The". */
export function articleFirst(title: string) {
  const inverted = title.includes(', ') && /^(.+), (\w+)'?$/.exec(title);
  return inverted && isArticle(inverted[2]!.toLowerCase())
    ? `${inverted[2]} ${inverted[1]}`
    : title;
}

/** Without the article, and with "II" as "2", "Doctor" as "Dr" and "Colour" as "Color". */
function keyOf(title: string) {
  const words = plainWords(articleFirst(title)).split(' ');
  return words
    .slice(words.length > 1 && isArticle(words[0]!) ? 1 : 0)
    .map(word => formsOf(word)[0])
    .join(' ')
    .replace(/our/g, 'or');
}

/** The keys of "Dr. Strangelove" and of "How I Learned to Stop Worrying…". */
function partKeysOf(title: string) {
  const parts = title.split(BETWEEN_PARTS);
  return parts.length > 1 ? parts.map(keyOf) : [];
}

function byKeys(movies: Movie[], keysOf: (title: string) => string[]) {
  const found = new Map<string, Movie[]>();
  movies.forEach(movie =>
    keysOf(movie.title).forEach(key =>
      found.set(key, (found.get(key) ?? []).concat(movie)),
    ),
  );
  return (key: string) => found.get(key) ?? [];
}

export function indexRewordings(catalogue: Rows<Movie>) {
  const byYear = once(() =>
    groupBy(listOf(catalogue), ({ year }) => year ?? 0),
  );
  const titlesOf = memoize((year: number) => ({
    whole: byKeys(byYear()[year] ?? [], title => [keyOf(title)]),
    part: byKeys(byYear()[year] ?? [], partKeysOf),
  }));

  return (title: string, year: number): Rewordings => {
    const { whole, part } = titlesOf(year);
    const key = keyOf(title.replace(BRACKETED, ''));
    const alike = whole(key).concat(part(key));
    const shorter = partKeysOf(title).flatMap(whole);
    // One word is too little to go by: 2020 has both Father and The Father.
    return key.includes(' ') || BRACKETED.test(title)
      ? { probable: alike, possible: shorter }
      : { probable: [], possible: alike.concat(shorter) };
  };
}
