/**
 * The catalogue does not list series, so they are inferred. A movie continues an
 * earlier one for the same audience if it adds a number to that title, or if
 * they share an actor and enough of their titles.
 */
import { intersection } from 'es-toolkit/array';
import { eachInSteps, type Task } from '../../lib/task';
import type { Movie } from '../../model/movie';

const ARTICLE = /^(the|an?) /;
const NUMBER =
  /[ :,-]+((part|chapter|vol\.?) \w+|\d{1,4}|[ivx]{2,4}|v)([ :].*)?$/;
const FIRST_WORD = /^[^ :,']*[^ :,'s]/;
const SMALL_WORDS = /\b(the|an?|and|of|in|on|to|at|for|s)\b|s\b/g;

const titleOf = ({ title }: Movie) => title.toLowerCase().replace(ARTICLE, '');

/** "The Raid: Redemption" and "The Raid 2" are both "raid". */
export const franchiseOf = (movie: Movie) =>
  titleOf(movie).replace(NUMBER, '').split(':')[0]!;

/** By item: the first part of its series, or itself. */
export function* findFirstParts(movies: readonly Movie[]): Task<Int32Array> {
  const firstParts = new Int32Array(movies.length);
  const byYear: number[][] = [];
  yield* eachInSteps(movies, ({ year }, item) => {
    firstParts[item] = item;
    (byYear[year ?? 0] ??= []).push(item);
  });

  // Only the latest movie with the same key is compared, which keeps this linear.
  // One map of every key would take too long to grow without a pause.
  const byLength: Map<string, number>[] = [];
  function link(item: number, key: string, continues?: typeof sharesEnough) {
    const latest = (byLength[key.length] ??= new Map<string, number>());
    const earlier = latest.get(key);
    latest.set(key, item);
    if (
      earlier !== undefined &&
      firstParts[item] === item &&
      isForSameAudience(movies[earlier]!, movies[item]!) &&
      continues?.(movies[firstParts[earlier]!]!, movies[item]!)
    ) {
      firstParts[item] = firstParts[earlier]!;
    }
  }
  function place(item: number) {
    const title = titleOf(movies[item]!);
    const stem = title.replace(NUMBER, '');
    const first = FIRST_WORD.exec(stem)?.[0];
    const last = stem.slice(stem.lastIndexOf(' ') + 1);
    link(item, stem, stem === title ? undefined : () => true);
    movies[item]!.actors.forEach(actor => {
      link(item, `${first}|${actor}`, sharesEnough);
      link(item, `${actor}|${last}`, sharesEnough);
    });
  }

  for (const items of byYear.filter(Boolean)) {
    yield* eachInSteps(items, place, 100);
  }
  return firstParts;
}

/** One comedian's specials can be seen in any order. */
const isForSameAudience = ({ audiences = [] }: Movie, later: Movie) =>
  !audiences.includes('standup') &&
  (audiences.length === 0 ||
    audiences.some(one => later.audiences?.includes(one)));

const wordsOf = (movie: Movie) =>
  titleOf(movie).replace(SMALL_WORDS, '').match(/\w+/g) ?? [];

/** The same title again is a remake. */
function sharesEnough(first: Movie, later: Movie) {
  const words = intersection(wordsOf(first), wordsOf(later)).length;
  return (
    first.year !== later.year &&
    titleOf(first) !== titleOf(later) &&
    (words > 1 ||
      wordsOf(first).join() === wordsOf(later).join() ||
      franchiseOf(first) === franchiseOf(later) ||
      intersection(first.actors, later.actors).length > 1)
  );
}
