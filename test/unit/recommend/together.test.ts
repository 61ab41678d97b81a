import { hide, markSeen } from '../../../src/library/changes';
import { watchTogether } from '../../../src/recommend/together';
import { tally } from '../../../src/recommend/vote';
import { fixedSource } from '../../stand-ins/movies';
import { peerIdFor } from '../../support/history';
import { startPhone } from '../../support/phone';
import {
  film,
  filmsOf,
  finish,
  gave,
  LABELS,
  sourcesOf,
  withClub,
} from './club';

const SCARY = {
  ...LABELS,
  genres: ['Horror'],
  audiences: ['horror'],
  tags: ['scary'],
};
const SILLY = {
  ...LABELS,
  genres: ['Comedy'],
  audiences: ['spoof'],
  tags: ['silly'],
};
const horror = filmsOf('Horror', 20, SCARY);
const comedies = filmsOf('Comedy', 20, SILLY);
const taste = (a, b) => [...gave(horror, a), ...gave(comedies, b)];
const fan = taste(5, 2.5);
const hater = taste(0.5, 4);

const scary = film('Scary', SCARY);
const funny = film('Funny', SILLY);
const club = {
  own: fan,
  peers: { Ada: fan, Bo: fan, Cy: hater },
  catalogue: [...horror, ...comedies, scary, funny],
};

const picksFor = (wishes = {}, sources = sourcesOf(club)) =>
  finish(
    watchTogether(sources, {
      guests: [...sources.peers.keys()],
      aim: 'leastHappy',
      maxSeen: 0,
      filter: {},
      ...wishes,
    }),
  );
const titles = picks => picks.map(({ movie }) => movie.title);
const withPeers = peers =>
  sourcesOf({ ...club, peers: { ...club.peers, ...peers } });

test('one person who hates what the others love decides only for the least happy', () => {
  expect(titles(picksFor())).toEqual(['Funny', 'Scary']);
  expect(titles(picksFor({ aim: 'average' }))).toEqual(['Scary', 'Funny']);
});

test('each movie has one reason, which says who loved its like', () => {
  expect(picksFor().map(({ reason }) => reason)).toEqual([
    expect.stringMatching(/^A silly comedy, like Comedy #\d+, which Cy loved$/),
    expect.stringMatching(/, like Horror #\d+, which 3 of you loved$/),
  ]);
});

test('someone who is not here has no vote, and rules nothing out', () => {
  const sources = withPeers({ Cy: [...hater, ...gave([scary], 3)] });
  const picks = picksFor({ guests: [peerIdFor('Ada')] }, sources);
  expect(titles(picks)).toEqual(['Scary', 'Funny']);
});

test('at most so many may have seen a movie, and never everyone', () => {
  const rated = withPeers({ Ada: [...fan, ...gave([funny], 4.5)] });
  const sources = { ...rated, ...markSeen(rated, funny) };
  expect(titles(picksFor({ maxSeen: 1 }, sources))).toEqual(['Scary']);
  expect(picksFor({ maxSeen: 2 }, sources)[0]).toMatchObject({
    movie: funny,
    seenBy: 2,
  });
  expect(picksFor({ maxSeen: 9 }, sources)).toHaveLength(2);
});

test('keeps to the filter, and leaves out hidden movies', () => {
  expect(titles(picksFor({ filter: { mood: 'scary' } }))).toEqual(['Scary']);
  const sources = sourcesOf(club);
  const hiding = { ...sources, ...hide(sources, scary, 0) };
  expect(titles(picksFor({ maxSeen: 3 }, hiding))).toEqual(['Funny']);
});

test('a guest with too few ratings is not guessed at, nor is a new owner', () => {
  const sources = withPeers({ Cy: hater.slice(0, 4) });
  expect(titles(picksFor({}, sources))[0]).toBe('Scary');
  expect(titles(picksFor({}, sourcesOf({ ...club, own: [] })))).toEqual([
    'Funny',
    'Scary',
  ]);
});

async function evening() {
  const phone = await startPhone({ source: fixedSource(club.catalogue) });
  await phone.data.changeAll(all => withClub(all, club));
  phone.together.plan({ guests: ['Cy', 'Never met'].map(peerIdFor) });
  return { ...phone, ...phone.together, now: phone.together.state.getState };
}

test('guests are people whose ratings are held', async () => {
  const { profile, now } = await evening();
  expect(now().guests).toEqual([peerIdFor('Cy')]);
  await profile.clearCollected();
  expect(now().guests).toEqual([]);
});

test('each turn casts one ballot, and a veto starts the vote again', async () => {
  const { toggleShortlisted, vote, veto, notice, now } = await evening();
  [scary.id, funny.id].forEach(toggleShortlisted);
  vote(0, [scary.id, funny.id]);
  vote(0, [scary.id, funny.id]);
  vote(1, [funny.id]);
  expect(tally(now().shortlist, now().ballots)).toMatchObject([
    { movieId: funny.id, votes: 2 },
    { movieId: scary.id, votes: 1 },
  ]);

  veto(funny);
  expect(now()).toMatchObject({
    vetoed: [funny.id],
    shortlist: [scary.id],
    ballots: [],
  });
  notice().undo();
  expect(now()).toMatchObject({
    vetoed: [],
    shortlist: [scary.id, funny.id],
    ballots: [[scary.id, funny.id], [funny.id]],
  });
});

test('a veto of a movie that is not in the vote leaves the ballots alone', async () => {
  const { toggleShortlisted, vote, veto, now } = await evening();
  toggleShortlisted(scary.id);
  vote(0, [scary.id]);
  veto(funny);
  expect(now().ballots).toEqual([[scary.id]]);
});

test('vetoes and the vote last the night, and no longer', async () => {
  const { dropEarlierNight, toggleShortlisted, veto, vote, conditions, now } =
    await evening();
  dropEarlierNight();
  veto(funny);
  toggleShortlisted(scary.id);
  vote(0, [scary.id]);
  conditions.clockShift = 3 * 3_600_000;
  dropEarlierNight();
  expect(now()).toMatchObject({ vetoed: [funny.id], ballots: [[scary.id]] });

  conditions.clockShift = 24 * 3_600_000;
  dropEarlierNight();
  expect(now()).toMatchObject({ vetoed: [], shortlist: [], ballots: [] });
});
