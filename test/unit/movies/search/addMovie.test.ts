import {
  draftSchemaAt,
  withYearOutOfTitle,
} from '../../../../src/movies/movieDraft';
import { deriveId } from '../../../../src/movies/movieId';
import { peerOpinions } from '../../../../src/people/peerOpinions';
import { films, fixedSource } from '../../../stand-ins/movies';
import { startPhone } from '../../../support/phone';
import { createRoom, swap } from '../../../support/swap';

const NOW = Date.UTC(2026, 5);
const draftSchema = draftSchemaAt(NOW);

const facts = (title, year, director = '') => ({
  title,
  year,
  director,
  genres: [],
});

async function addAndRate(phone, movieFacts, stars) {
  const { movieId } = await phone.search.addMovie(movieFacts);
  const movie = phone.movies.resolver().get(movieId);
  await phone.library.rate(movie, stars);
  return movie;
}

function expectOneMovie(phone, id, mine, theirs) {
  const data = phone.data.get();
  expect(
    phone.movies
      .resolver()
      .resolveAll([...data.movies.values(), ...data.peerMovies.values()]),
  ).toMatchObject([{ id }]);
  expect(data.ratings.get(id).stars).toBe(mine);
  expect(peerOpinions(data, id).map(opinion => opinion.stars)).toEqual([
    theirs,
  ]);
}

test.each([
  [' \u202e ', '1999', 'Enter the title.'],
  ['x'.repeat(301), '1999', 'Use 300 characters or fewer.'],
  ['Heat', '95', 'Enter a year of four digits.'],
  ['Heat', '1066', 'Enter a year from 1870 to 2031.'],
  ['Heat', '2199', 'Enter a year from 1870 to 2031.'],
])('the form refuses bad input %#', (title, year, message) => {
  expect(draftSchema.safeParse(facts(title, year)).error.issues).toMatchObject([
    { message },
  ]);
});

test.each([
  ['Salt Road 2015', '', 'Salt Road', '2015'],
  ['Salt Road (2015) ', '2015', 'Salt Road', '2015'],
  ['Airport 1975', '1974', 'Airport 1975', '1974'],
  ['Tin Orbit 2049', '', 'Tin Orbit 2049', ''],
  ['1917', '', '1917', ''],
])('"%s" with the year "%s" is "%s" of "%s"', (typed, given, title, year) => {
  expect(withYearOutOfTitle(facts(typed, given), NOW)).toEqual(
    facts(title, year),
  );
});

test.each([
  ['Matrix', 1999],
  ['The Matrix', 2000],
  ['The Matirx', 1999],
])('%s of %i is asked about, and can still be added', async (title, year) => {
  const { search, data } = await startPhone();
  expect(await search.addMovie(facts(title, year))).toEqual({
    kind: 'ask',
    namesakes: [films.matrix],
  });
  await search.addAnother(facts(title, year));
  expect([...data.get().movies.keys()]).toEqual([deriveId(title, year)]);
});

test('an added movie is still there after a restart', async () => {
  const phone = await startPhone();
  await phone.search.addMovie(
    draftSchema.parse(facts(' De  Noorderlingen', '1992')),
  );
  const { data } = await startPhone({ disk: phone.disk });
  expect(data.get().movies.get('denoorderlingen-1992').title).toBe(
    'De Noorderlingen',
  );
});

test('a failed save is reported and adds nothing', async () => {
  const phone = await startPhone();
  phone.storage.writesLeft = 0;
  expect(await phone.search.addMovie(facts('Abel', 1986))).toEqual({
    kind: 'failed',
  });
  expect(phone.notice().isError).toBe(true);
  expect(phone.data.get().movies.size).toBe(0);
});

test('a known title and year opens that movie', async () => {
  const phone = await startPhone();
  expect(await phone.search.addMovie(facts('AMELIE', 2001, 'jeunet'))).toEqual({
    kind: 'open',
    movieId: films.amelie.id,
  });
  expect(phone.data.get().movies.size).toBe(0);
});

test('namesakes are put to the owner, and stay apart if they say so', async () => {
  const { search } = await startPhone();
  const other = facts('Heat', 1995, 'Someone Else');
  expect(await search.addMovie(other)).toEqual({
    kind: 'ask',
    namesakes: [films.heat],
  });
  const { movieId } = await search.addAnother(other);
  const { namesakes } = await search.addMovie(facts('Heat', 1995));
  expect(namesakes.map(movie => movie.id)).toEqual([films.heat.id, movieId]);
});

test.each([
  ['both add it', [], 'amelie-2001'],
  ['only one knows its IMDb id', [films.amelie], films.amelie.id],
])(
  'two phones have one movie with both ratings when %s',
  async (_, catalogue, id) => {
    const room = createRoom();
    const ana = await room.startPhone({
      alias: 'Ana',
      source: fixedSource(catalogue),
    });
    const ben = await room.startPhone({
      alias: 'Ben',
      source: fixedSource([]),
    });
    await addAndRate(ana, facts('Amélie', 2001), 5);
    await addAndRate(ben, facts('amelie!', 2001), 3);
    await swap(ana, ben);
    expectOneMovie(ana, id, 5, 3);
    expectOneMovie(ben, 'amelie-2001', 3, 5);
  },
);
