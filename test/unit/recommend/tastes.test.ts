/** The recommender on the real catalogue. */
import fc from 'fast-check';
import { rowsBy } from '../../../src/lib/rows';
import { STAR_STEPS } from '../../../src/model/values';
import { createBundledSource } from '../../../src/movies/catalogue/bundledSource';
import { filmography } from '../../../src/movies/credits';
import { tasteMatch, verdictOn } from '../../../src/people/tasteMatch';
import {
  predictionFor,
  similarMovies,
} from '../../../src/recommend/aboutMovie';
import { trainsetOf } from '../../../src/recommend/features/trainset';
import { explainer } from '../../../src/recommend/reasons/explain';
import { qualitiesOf } from '../../../src/recommend/reasons/qualities';
import { sentenceFor } from '../../../src/recommend/reasons/reason';
import { finish, gave, listFor, sourcesOf, titles } from './club';

let byFame;
let catalogue;
beforeAll(async () => {
  const all = await createBundledSource().all();
  catalogue = rowsBy(all, 'id');
  byFame = [...all].sort((a, b) => b.popularity - a.popularity);
});

const named = title => byFame.find(movie => movie.title === title);
const rating = (list, stars) => gave(list.split('; ').map(named), stars);
const phoneWith = (own, peers) => ({ ...sourcesOf({ own, peers }), catalogue });

// prettier-ignore
test.each([
  [['fest', 'canon'], 'In the Mood for Love; Tokyo Story; Parasite; Aftersun; Portrait of a Lady on Fire'],
  [['doc'], 'Free Solo; Hoop Dreams; Man on Wire; Amy; Grizzly Man'],
  [['horror', 'dread', 'slash'], 'The Shining; Hereditary; The Thing; Get Out; Halloween'],
  [['toon', 'disney'], 'Shrek; Toy Story; Up; Coco; Ratatouille'],
  [['tamil'], 'Nayakan; Vikram; Super Deluxe; 96; Kaithi'],
])('five favourites bring a list for %j', (audiences, favourites) => {
  const page = listFor(phoneWith(rating(favourites, 5)), 'forYou').slice(0, 20);
  const fitting = page.filter(({ movie }) => movie.audiences.some(one => audiences.includes(one)));
  const grounded = page.filter(({ reason }) => favourites.split('; ').some(title => reason.includes(title)));
  expect(fitting.length).toBeGreaterThanOrEqual(14);
  expect(grounded.length).toBeGreaterThanOrEqual(16);
});

test("one person's picks do not all read the same", () => {
  const own = gave(byFame.slice(0, 8), [5, 5, 4, 4, 3, 2, 2, 1]);
  const Ada = [...own, ...gave(byFame.slice(8, 48), 5)];
  const reasons = listFor(phoneWith(own, { Ada }), 'ucf').map(
    ({ reason }) => reason,
  );
  expect(reasons).toEqual(
    Array(20).fill(expect.stringMatching(/^Ada gave it 5/)),
  );
  expect(reasons.filter((reason, at) => reason === reasons[at - 1])).toEqual(
    [],
  );
});

test("a movie's page predicts from likes and dislikes, and says why", () => {
  const sources = phoneWith([
    ...rating('Shrek; Toy Story; Up', 4.5),
    ...rating('Saw; Hostel; Friday the 13th', 1),
  ]);
  const predict = title => finish(predictionFor(sources, named(title).id));
  expect(predict('Shrek 2').stars).toBeGreaterThan(3.5);
  expect(predict('Shrek 2').reason).toBe('Because you gave 4.5 stars to Shrek');
  expect(predict('Saw III').stars).toBeLessThan(2.5);
  expect(predict('Saw III').reason).toMatch(
    /^Like (Saw|Hostel), which you gave 1$/,
  );
  expect(predict('Shrek')).toBeNull();
});

test('a movie leads on to its like, and a person to their movies by year', () => {
  const similar = finish(
    similarMovies(phoneWith([]), named('Double Indemnity').id),
  );
  expect(
    similar.filter(({ audiences }) => audiences.includes('noir')).length,
  ).toBeGreaterThanOrEqual(8);
  expect(titles(similar)).not.toContain('Double Indemnity');

  const hers = titles(
    finish(filmography('Greta Gerwig', catalogue, new Map())),
  );
  const some = ['Barbie', 'Lady Bird', 'Frances Ha'];
  expect(hers.filter(title => some.includes(title))).toEqual(some);
});

test.each([
  ['The Godfather Part II', 'The Godfather'],
  ['Aliens', 'Alien'],
  ['Before Midnight', 'Before Sunrise'],
  ['22 Jump Street', '21 Jump Street'],
  ['I Am Legend', 'I Am Legend'],
  ['Apollo 13', 'Apollo 13'],
])('the first part of %s is %s', (title, first) => {
  const { catalogue: items, itemOf } = finish(trainsetOf(phoneWith([])));
  expect(items.movies[items.firstParts[itemOf(named(title).id)]].title).toBe(
    first,
  );
});

/** The names of the facts in `reason` that the data does not bear out. */
function falsehoods(reason, movie, { ratings, peers, peerRatings }) {
  const { kind, favourite, named: opinions = [], critic, name } = reason;
  const given = favourite && ratings.get(favourite.movie.id)?.stars;
  const both = [movie, favourite?.movie];
  const has = words => one =>
    Object.entries(words).every(([sort, list]) =>
      list.every(word => qualitiesOf(one)[sort].includes(word)),
    );
  const otherFans = [...peerRatings].filter(
    ([id, theirs]) =>
      theirs.get(movie.id)?.stars >= 4 &&
      !opinions.some(one => one.peerId === id),
  );
  const facts = {
    liked: !favourite || (given >= 3 && (favourite.stars ?? given) === given),
    director:
      kind !== 'director' || both.every(one => one.director.includes(name)),
    actor: kind !== 'actor' || both.every(one => one.actors.includes(name)),
    shared: kind !== 'similar' || both.every(has(reason.shared)),
    described: !reason.qualities || has(reason.qualities)(movie),
    acclaimed: !reason.acclaimed || movie.acclaim >= 8,
    opinions: opinions
      .concat(critic ?? [])
      .every(
        ({ peerId, alias, stars }) =>
          peers.get(peerId).alias === alias &&
          peerRatings.get(peerId).get(movie.id).stars === stars,
      ),
    moreFans: kind !== 'peers' || reason.moreFans === otherFans.length,
    alike:
      !reason.alike ||
      opinions.every(({ peerId }) =>
        /Kindred|mostly agree/.test(
          verdictOn(tasteMatch(ratings, peerRatings.get(peerId))),
        ),
      ),
    readable: !/undefined|NaN|Drama|^[^A-Z]/.test(sentenceFor(reason)),
  };
  return Object.keys(facts).filter(fact => !facts[fact]);
}

test('every fact in a reason is true of the data', () => {
  const pool = byFame.slice(0, 80);
  const opinions = fc.uniqueArray(
    fc.record({
      movie: fc.constantFrom(...pool),
      stars: fc.constantFrom(...STAR_STEPS),
    }),
    {
      selector: ({ movie }) => movie.id,
      minLength: 5,
      maxLength: 40,
      size: 'max',
    },
  );
  const peers = fc.record(
    { Ada: opinions, Bo: opinions, Cy: opinions },
    { requiredKeys: [] },
  );
  const kinds = fc.subarray(['peers', 'director', 'actor', 'similar'], {
    maxLength: 1,
  });
  const met = new Set();
  fc.assert(
    fc.property(opinions, peers, kinds, (own, others, preferred) => {
      const sources = phoneWith(own, others);
      const trainset = finish(trainsetOf(sources));
      const explain = finish(explainer(trainset, sources));
      const wrong = pool
        .filter(({ id }) => !sources.ratings.has(id))
        .flatMap(movie => {
          const reason = explain(trainset.itemOf(movie.id), {
            kinds: preferred,
          });
          met.add(reason.kind);
          return falsehoods(reason, movie, sources);
        });
      expect(wrong).toEqual([]);
    }),
    { numRuns: 60 },
  );
  expect(met.size).toBe(6);
});
