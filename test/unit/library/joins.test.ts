import { films, fixedSource } from '../../stand-ins/movies';
import { startPhone } from '../../support/phone';
import { anaAndBo, swap } from '../../support/swap';
import {
  addAndRate,
  facts,
  heldBy,
  importRows,
  libraryOf,
  withImdbId,
} from './owner';

const { heat } = films;
const abel = withImdbId('tt0090579', 'Abel', 1986);

describe('a newer catalogue', () => {
  test('corrects a rated movie, here and on peers', async () => {
    const listed = { ...abel, fetchedAt: 0 };
    const { room, ana, bo } = await anaAndBo({
      source: fixedSource([{ ...listed, title: 'Able' }]),
    });
    await ana.library.rate(ana.movies.resolver().get(abel.id), 4);
    await swap(ana, bo);
    const later = await room.startPhone({
      disk: ana.disk,
      source: fixedSource([listed]),
    });
    await swap(later, bo);
    expect(later.data.get().movies.get(abel.id).title).toBe('Abel');
    expect(heldBy(bo, later)).toEqual({ 'Abel 1986': 4 });
  });

  test('keeps two shared ratings shared, if one was given after a private one was deleted', async () => {
    const ana = await startPhone({ source: fixedSource([]) });
    const { id, title, year } = films.jaws;
    await ana.library.rate(withImdbId(id, title, year), 3, false);
    await ana.library.deleteRating(id);
    await addAndRate(ana, facts('Der weisse Hai', year), 4.5, true);
    await addAndRate(ana, facts(title, year), 3.5, true);
    const later = await startPhone({
      disk: ana.disk,
      source: fixedSource([{ ...films.jaws, otherTitles: ['Der weisse Hai'] }]),
    });
    expect(libraryOf(later)).toEqual({ 'Jaws 1975': '3.5 shared' });
  });

  test('takes over added, imported and received films, and shares nothing', async () => {
    const { ana, bo } = await anaAndBo({ source: fixedSource([]) });
    await addAndRate(ana, facts('Der Weiße Hai', 1975), 3, false);
    await importRows(ana, ['Heat,1995,5'], true);
    await addAndRate(bo, facts('Abel', 1986), 2);
    await swap(ana, bo);
    const jaws = { ...films.jaws, otherTitles: ['Der weisse Hai'] };
    const later = await startPhone({
      disk: ana.disk,
      source: fixedSource([jaws, heat, abel]),
    });
    expect(libraryOf(later)).toEqual({
      'Jaws 1975': '3 private',
      'Heat 1995': '5 shared',
    });
    const { ratings, peerRatings } = later.data.get();
    expect([...ratings.keys(), ...[...peerRatings.values()][0].keys()]).toEqual(
      [jaws.id, heat.id, abel.id],
    );
  });

  test('leaves a namesake by another director alone', async () => {
    const phone = await startPhone({ source: fixedSource([]) });
    const { id } = await addAndRate(
      phone,
      facts('Heat', 1995, { director: 'Michael Bay' }),
      3,
    );
    const { data } = await startPhone({ disk: phone.disk });
    expect([...data.get().ratings.keys()]).toEqual([id]);
  });
});

describe('where two ratings meet', () => {
  test('the later given wins though the clock went back, and private wins', async () => {
    const phone = await startPhone();
    const typo = await addAndRate(phone, facts('Haet', 1995), 1);
    await phone.library.rate(heat, 2, false);
    phone.conditions.clockShift = -1e10;
    await phone.library.rate(typo, 5);
    await phone.search.joinMovies(typo, heat);
    expect(libraryOf(phone)).toEqual({ 'Heat 1995': '5 private' });
  });

  test.each([
    ['new stars', (phone, old) => phone.library.rate(old, 1), '1 shared'],
    [
      'making private',
      (phone, old) => phone.library.setShared([old.id], false),
      '2 private',
    ],
    [
      'a deletion',
      (phone, old) => phone.library.deleteRating(old.id),
      undefined,
    ],
  ])('%s queued behind the join follows the movie', async (_, act, result) => {
    const phone = await startPhone();
    const old = await addAndRate(phone, facts('Abel', 1986), 2);
    await Promise.all([phone.library.addToWatchlist(abel), act(phone, old)]);
    expect(libraryOf(phone)).toEqual({ 'Abel 1986': result });
    expect(phone.data.get().ratings.has(old.id)).toBe(false);
  });
});
