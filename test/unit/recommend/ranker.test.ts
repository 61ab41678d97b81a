import { range } from 'es-toolkit/math';
import { trainsetOf } from '../../../src/recommend/features/trainset';
import { rankWith, WEIGHTS } from '../../../src/recommend/ranking/ranker';
import { film, finish, gave, LABELS, sourcesOf } from './club';

const movie = (facts = {}) => film('Untitled', { ...LABELS, ...facts });
const several = (count, facts) => range(count).map(() => movie(facts));

const DOCUMENTARY = { audiences: ['doc'] };
const QUIET = { tags: ['quiet'], axes: '95155555' };

/** For each term: the owner's five movies, and two that the term should tell apart. */
const CASES = {
  popularity: { better: { popularity: 7 } },
  recency: { better: { year: 2020 }, worse: { year: 1980 } },
  stars: { better: { acclaim: 8 } },
  dislike: { worse: { acclaim: 2 } },
  taste: { own: QUIET, better: QUIET },
  niche: { own: DOCUMENTARY, better: DOCUMENTARY },
  audience: { own: DOCUMENTARY, better: DOCUMENTARY },
  genre: { own: { genres: ['War'] }, better: { genres: ['War'] } },
  language: {
    own: { language: 'ta' },
    better: { language: 'ta' },
    worse: { language: 'fr' },
  },
  era: { own: { year: 1974 }, better: { year: 1974 }, worse: { year: 1977 } },
  director: { own: { director: 'Ro Vance' }, better: { director: 'Ro Vance' } },
  actor: { own: { actors: ['Mia Holt'] }, better: { actors: ['Mia Holt'] } },
  series: { own: { title: 'Tide' }, better: { title: 'Tide 2' } },
  sequel: {
    own: { title: 'Tide' },
    better: { title: 'Fresh' },
    worse: { title: 'Untitled 2' },
  },
  coViewing: { own: QUIET, withPeers: true },
  likeMinded: { own: QUIET, withPeers: true },
};

test.each(Object.keys(WEIGHTS))(
  'the %s term moves the right movie up',
  term => {
    const given = CASES[term];
    const [usual, own] = [several(60), several(5, given.own)];
    const [better, worse] = [movie(given.better), movie(given.worse)];
    const peers = {
      Twin: gave([...own, better], 5),
      Stranger: gave([...usual.slice(0, 5), worse], 5),
    };
    const trainset = finish(
      trainsetOf(
        sourcesOf({
          catalogue: [...usual, ...own, worse, better],
          own: gave(own, 4),
          peers: given.withPeers ? peers : {},
        }),
      ),
    );
    function lead(weights) {
      const rank = finish(rankWith(trainset, weights));
      return rank(trainset.itemOf(better.id)) - rank(trainset.itemOf(worse.id));
    }

    expect(lead(WEIGHTS)).toBeGreaterThan(0);
    expect(lead(WEIGHTS) - lead({ ...WEIGHTS, [term]: 0 })).toBeGreaterThan(
      0.02,
    );
  },
);
