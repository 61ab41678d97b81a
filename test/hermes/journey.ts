/** The app's logic from end to end, on the real link over a simulated radio. */
import { createBundledSource } from '../../src/movies/catalogue/bundledSource';
import { listOf } from '../../src/lib/rows';
import { createSimulatedRadio } from '../stand-ins/simulatedRadio';
import { startPhone } from '../support/phone';
import { swap } from '../support/swap';

const LETTERBOXD = [
  'Date,Name,Year,Letterboxd URI,Rating',
  '2019-03-01,Amélie,2001,https://boxd.it/a,4.5',
  '2019-03-02,Кино на даче,1987,https://boxd.it/b,3',
].join('\r\n');
const PASSPHRASE = 'four tickets for row f';

export default async function journey() {
  const source = createBundledSource();
  const radio = createSimulatedRadio();
  const start = (alias: string) =>
    startPhone({ alias, source, link: radio.addPhone(alias).link });
  const [ana, ben] = [await start('Ana 🎬'), await start('Ben')];

  const [matrix] = await source.search('matirx');
  const famous = (await source.all())
    .filter(movie => movie.year < 1990)
    .sort((a, b) => (b.popularity ?? 0) - (a.popularity ?? 0));
  await ana.library.rate(matrix, 5, false);
  for (const [at, movie] of famous.slice(0, 50).entries()) {
    await ben.library.rate(movie, 3 + (at % 5) / 2);
    await (at < 10 && ana.library.rate(movie, 1 + (at % 5)));
  }

  const sessions = await swap(ana, ben);
  for (const algorithm of ['forYou', 'ucf', 'content', 'mf'] as const) {
    ana.recommendations.choose({ algorithm });
    await ana.recommendations.compute();
  }

  ana.files.offer('ratings.csv', LETTERBOXD);
  await ana.imports.pick();
  await ana.imports.confirm();
  await ana.backup.exportEncrypted(PASSPHRASE);

  const newPhone = await startPhone({ source });
  newPhone.files.offer('backup.json', ana.files.shared[0].pieces.join(''));
  await newPhone.imports.pick();
  await newPhone.imports.unlock(PASSPHRASE);
  await newPhone.imports.restore();
  const restored = (
    await startPhone({ source, disk: newPhone.disk })
  ).data.get();

  return {
    found: matrix.title,
    sessions: sessions.map(
      ({ state, receivedCount }) => `${state} ${receivedCount}`,
    ),
    place: listOf(restored.sessions)[0].placeLabel,
    picks: listOf(ana.data.get().runs).map(run => run.items.length),
    ratings: restored.ratings.size,
    imported: ['tt0211915', 'кинонадаче-1987'].map(
      id => restored.ratings.get(id)?.stars,
    ),
    knownToBen: ben.data.get().peers.get(restored.profile.peerId)?.alias,
  };
}
