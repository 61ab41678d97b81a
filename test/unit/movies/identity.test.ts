import { cleanText } from '../../../src/lib/text';
import { partialMovie } from '../../../src/movies/movie';
import {
  deriveId,
  idApartFromNamesakes,
  titleKey,
  titleKeys,
} from '../../../src/movies/movieId';
import { films, fixedSource } from '../../stand-ins/movies';
import fc from '../../support/fastCheck';
import { peerIdFor, withMeetings, withRatings } from '../../support/history';
import { startPhone } from '../../support/phone';

const typed = (title, year) =>
  partialMovie({ id: deriveId(title, year), title, year });
const { amelie } = films;

test.each([
  ['Amélie', 'AMELIE'],
  ['WALL·E', 'Wall-E'],
  ['Fast & Furious', 'fast and furious'],
  ['Schindler’s\u00a0List', "Schindler's List"],
  ['Сталкер', 'СТАЛКЕР!'],
  ['ＡＫＩＲＡ', 'Akira'],
  ['Rękopis znaleziony w Łodzi', 'Rekopis znaleziony w Lodzi'],
  ['Die Straße', 'DIE STRASSE'],
  ['Κυνόδοντας', 'ΚΥΝΟΔΟΝΤΑ Σ'],
])('%s and %s get one id', (one, other) => {
  expect(deriveId(one, 2000)).toBe(deriveId(other, 2000));
});

test('titles folded together get the keys that they get one by one', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'aΣ &$É'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.array(fc.string({ unit }).map(cleanText)), titles => {
      expect(titleKeys(titles)).toEqual(titles.map(titleKey));
    }),
  );
});

test('other years, scripts, marks and symbols get other ids', () => {
  const titles = [
    '乱',
    '晩春',
    'かき',
    'かぎ',
    'दिल',
    'दल',
    '$',
    '?',
    'x'.repeat(200),
    'x'.repeat(201),
  ];
  const ids = titles.flatMap(title => [
    deriveId(title, 1985),
    deriveId(title, 1986),
  ]);
  expect(new Set(ids).size).toBe(ids.length);
});

test('a derived id and the one IMDb id of that title and year become one movie everywhere', async () => {
  const phone = await startPhone({ conditions: { sourceOffline: true } });
  const sketch = typed('amelie', 2001);
  await phone.library.addToWatchlist(sketch);
  await phone.library.hide(sketch);
  await phone.data.changeAll(data =>
    withMeetings(
      withRatings(data, [
        { movie: amelie, stars: 2, at: 1000, shared: false },
        { movie: sketch, stars: 5, at: 2000 },
      ]),
      [
        {
          alias: 'Ben',
          opinions: [
            { movie: amelie, stars: 4, at: 2000 },
            { movie: sketch, stars: 1, at: 1000 },
          ],
        },
      ],
    ),
  );
  phone.conditions.sourceOffline = false;
  await phone.movies.loadCatalogue();

  const data = (
    await startPhone({ disk: phone.disk, conditions: { sourceOffline: true } })
  ).data.get();
  const bens = data.peerRatings.get(peerIdFor('Ben'));
  for (const rows of [
    data.ratings,
    data.watchlist,
    data.hidden,
    data.movies,
    bens,
  ]) {
    expect([...rows.keys()]).toEqual([amelie.id]);
  }
  expect(data.ratings.get(amelie.id)).toMatchObject({
    stars: 5,
    shared: false,
  });
  expect(bens.get(amelie.id).stars).toBe(4);
});

test('ratings under an original title and a title both reach the catalogue’s film', async () => {
  const original = typed('De Noorderlingen', 1992);
  const listed = {
    ...typed('The Northerners', 1992),
    originalTitle: original.title,
  };
  const identified = { ...typed(listed.title, 1992), id: 'tt0105014' };
  const phone = await startPhone({ source: fixedSource([listed]) });
  await phone.library.rate(original, 5, false);
  await phone.library.rate(listed, 5, true);
  await phone.library.addToWatchlist(identified);

  expect([...phone.data.get().ratings.values()]).toMatchObject([
    { movieId: listed.id, shared: false },
  ]);
});

test('a title that two IMDb movies share that year is joined to neither', async () => {
  const phone = await startPhone({
    source: fixedSource([amelie, { ...amelie, id: 'tt7654321' }]),
  });
  const sketch = typed('Amélie', 2001);
  await phone.library.rate(sketch, 4);
  expect([...phone.data.get().ratings.keys()]).toEqual([sketch.id]);
});

test('an original title finds its movie, and a namesake kept apart stays apart', async () => {
  const originalTitle = "Le Fabuleux Destin d'Amélie Poulain";
  const phone = await startPhone({
    source: fixedSource([{ ...amelie, originalTitle }]),
  });
  const id = idApartFromNamesakes(deriveId('Amélie', 2001), '2');
  await phone.library.rate(typed(originalTitle, 2001), 4);
  await phone.library.rate({ ...typed('Amélie', 2001), id }, 4);
  expect([...phone.data.get().ratings.keys()]).toEqual([amelie.id, id]);
});

test("a sketched movie gains the source's facts once it can be reached", async () => {
  const phone = await startPhone({ conditions: { sourceOffline: true } });
  await phone.library.rate(
    partialMovie({ id: amelie.id, title: 'Amelie?', year: 2002 }),
    4,
  );
  await phone.movies.enrich(amelie.id);
  expect(phone.data.get().movies.get(amelie.id).director).toBe('');

  phone.conditions.sourceOffline = false;
  await phone.movies.enrich(amelie.id);
  expect(phone.data.get().movies.get(amelie.id)).toEqual(partialMovie(amelie));
});
