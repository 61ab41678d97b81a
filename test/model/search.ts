/** Looks for a failing sequence, and makes it as short as it can. */
import { range } from 'es-toolkit/math';
import { seededRandom } from '../../src/lib/random';
import { STAR_STEPS } from '../../src/model/values';
import { FAMILIES, FILMS } from './films';
import { OPERATIONS } from './operations';
import { play } from './play';
import { NAMES } from './world';

const STEPS = 50;

/** Each sequence keeps to a few films and mostly one owner, so that its steps collide. */
export function* randomSteps(owners, seed) {
  const random = seededRandom(seed);
  const one = list => list[Math.floor(random() * list.length)];
  const films = [
    ...Object.keys(one(FAMILIES)),
    ...range(one([0, 1, 2])).map(() => one(Object.keys(FILMS))),
  ];
  const operations = Object.entries(OPERATIONS).flatMap(([key, { weight }]) =>
    Array(weight * one([1, 1, 3])).fill(key),
  );
  const names = [...NAMES, 'Bo', ...Array(one([1, 4, 12])).fill('Ana')];

  for (let step = 0; step < STEPS; step++) {
    const [name, operation] = [one(names), one(operations)];
    const { choose, needsSpace } = OPERATIONS[operation];
    const owner = owners[name];
    const { library } = owner.expected;
    const pick = {
      one,
      film: () => one(films),
      filmOn: (...lists) =>
        one(lists.flatMap(list => Object.keys(library[list]))) ?? one(films),
      knownFilm: (...among) =>
        one(films.filter(film => owner.find(film, among))) ?? one(films),
      stars: () => one(STAR_STEPS),
      other: () => one(names.filter(other => other !== name)),
    };
    const args = choose?.(pick, owner.expected);
    yield { name, operation, args, isDiskFull: !needsSpace && random() < 0.04 };
  }
}

/** Drops runs of steps, then single ones, for as long as the rest still fails. */
async function shrink(failure) {
  let shortest = failure;
  for (const size of [8, 4, 2, 1]) {
    for (let at = shortest.steps.length - size; at >= 0; at--) {
      const rest = shortest.steps.toSpliced(at, size);
      if (rest.length < shortest.steps.length) {
        shortest = (await play(() => rest)) ?? shortest;
      }
    }
  }
  return shortest === failure ? failure : shrink(shortest);
}

const inWords = ({ steps, error }) =>
  steps
    .map(
      ({ name, operation, args, isDiskFull }, at) =>
        `${at + 1}. ${name} ${OPERATIONS[operation].says(args)}${isDiskFull ? ', on a full disk' : ''}.`,
    )
    .concat(error.code === 'ERR_ASSERTION' ? error.message : error.stack)
    .join('\n');

/** `counts` says how often each operation and each notable state came about. */
export async function search({ sequences, seed }) {
  const counts = {};
  for (let number = 1; number <= sequences; number++) {
    const found = await play(
      owners => randomSteps(owners, `${seed} ${number}`),
      counts,
    );
    if (found) {
      const failure = `Sequence ${number} of seed ${seed} fails. At its shortest:\n${inWords(await shrink(found))}`;
      return { counts, failure };
    }
  }
  return { counts };
}
