import { hide } from '../../../src/library/changes';
import { watchTogether } from '../../../src/recommend/together';
import { fixedSource } from '../../stand-ins/movies';
import { peerIdFor } from '../../support/history';
import { startPhone } from '../../support/phone';
import { film, filmsOf, finish, gave, sourcesOf, withClub } from './club';

const [horror, comedies, westerns] = ['Horror', 'Comedy', 'Western'].map(
  genre => filmsOf(genre, 2),
);
const taste = (a, b, c) => [
  ...gave(horror, a),
  ...gave(comedies, b),
  ...gave(westerns, c),
];
const fan = taste(5, 3.5, 1);
const hater = taste(0.5, 4, 3);

const scary = film('Scary', { genres: ['Horror'] });
const funny = film('Funny', { genres: ['Comedy'] });
const club = {
  own: fan,
  peers: { Ada: fan, Bo: fan, Cy: hater },
  catalogue: [scary, funny],
};

const picksFor = (wishes = {}, sources = sourcesOf(club)) =>
  finish(
    watchTogether(sources, {
      guests: [...sources.peers.keys()],
      aim: 'leastHappy',
      rewatch: false,
      genre: null,
      ...wishes,
    }),
  );
const titles = picks => picks.map(({ movie }) => movie.title);
const reactionOf = (pick, alias) =>
  pick.reactions.find(({ peerId }) => peerId === peerIdFor(alias));
const withPeers = peers =>
  sourcesOf({ ...club, peers: { ...club.peers, ...peers } });

test('one person who hates what the others love decides only for the least happy', () => {
  const [first, second] = picksFor();
  expect(titles([first, second])).toEqual(['Funny', 'Scary']);
  expect(first.score).toBeGreaterThan(0);
  expect(second.score).toBeLessThan(-0.5);
  expect(reactionOf(second, 'Cy').appeal).toBe(second.score);
  expect(titles(picksFor({ aim: 'average' }))).toEqual(['Scary', 'Funny']);
});

test('someone who is not here has no vote, and rules nothing out', () => {
  const sources = withPeers({ Cy: [...hater, ...gave([scary], 3)] });
  const picks = picksFor({ guests: [peerIdFor('Ada')] }, sources);
  expect(titles(picks)).toEqual(['Scary', 'Funny']);
  expect(picks[0].reactions).toHaveLength(2);
});

test('a movie that some have rated needs the switch, and one that all have never shows', () => {
  const sources = withPeers({ Ada: [...fan, ...gave([funny], 4.5)] });
  expect(titles(picksFor({}, sources))).toEqual(['Scary']);

  const picks = picksFor({ rewatch: true }, sources);
  expect(titles(picks)).toEqual(['Funny', 'Scary']);
  expect(reactionOf(picks[0], 'Ada')).toMatchObject({
    stars: 4.5,
    appeal: 0.75,
  });
});

test('keeps to the genre, and leaves out hidden movies', () => {
  expect(titles(picksFor({ genre: 'Horror' }))).toEqual(['Scary']);
  const sources = sourcesOf(club);
  const hiding = { ...sources, ...hide(sources, scary, 'seen', 0) };
  expect(titles(picksFor({ rewatch: true }, hiding))).toEqual(['Funny']);
});

test.each([
  ['too few ratings', hater.slice(0, 4)],
  ['equal ratings', taste(3, 3, 3)],
])('a guest with %s is not guessed at', (_, Cy) => {
  const [best] = picksFor({}, withPeers({ Cy }));
  expect(best.movie.title).toBe('Scary');
  expect(reactionOf(best, 'Cy').appeal).toBeNaN();
});

test('works before the owner has rated anything', () => {
  const picks = picksFor({}, sourcesOf({ ...club, own: [] }));
  expect(titles(picks)).toEqual(['Funny', 'Scary']);
});

test('people leave the group when their ratings are cleared', async () => {
  const { data, together, profile } = await startPhone({
    source: fixedSource(club.catalogue),
  });
  await data.changeAll(all => withClub(all, club));
  together.toggleGuest(peerIdFor('Cy'));
  const { signal } = new AbortController();
  expect(titles(await together.findMovies(signal))).toEqual(['Funny', 'Scary']);

  await profile.clearCollected();
  expect(together.state.getState().guests).toEqual([]);
});
