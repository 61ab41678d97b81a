/** Walks through every screen and main dialog, with the longest text that each can meet. */
import type { Locator, Page } from '@playwright/test';
import { connectAndAccept, startExchange } from './exchanging';
import {
  button,
  choose,
  chooseFile,
  downloadFrom,
  goTo,
  pickStars,
  text,
  type Open,
} from './phones';

/** Called at each stop, with something that shows once it is reached. */
type Look = (stop: string, landmark: Locator) => Promise<void>;

const ALIAS = '🎬'.repeat(24);
const TITLE =
  'Donaudampfschifffahrtsgesellschaftskapitän, or How I Learned to Stop Worrying and Sit Through the Credits';

/** A sample phone whose latest rating, saved movie and meeting are awkward ones. */
async function openCrowded(open: Open) {
  const phone = await open('Ana', 'sample');
  await phone.evaluate(
    async ({ alias, title }) => {
      const { foyer, history, catalogue } = window.phone;
      const movies = await catalogue.all();
      const movie = {
        ...(await catalogue.get('tt0078748'))!,
        id: 'tt9999999',
        title,
        fetchedAt: null,
      };
      const opinions = [
        { movie, stars: 5 },
        ...history.sampleOpinions(alias, movies, 200),
      ];
      await foyer.library.rate(movie, 4.5);
      await foyer.library.addToWatchlist(movie);
      await foyer.data.changeAll(data =>
        history.withMeetings(data, [{ alias, opinions }]),
      );
      foyer.notices.dismiss();
    },
    { alias: ALIAS, title: TITLE },
  );
  return phone;
}

const press = (phone: Page, name: string | RegExp) =>
  button(phone, name).first().click();

const dialog = (phone: Page) => phone.getByRole('dialog');

export const tours: Record<string, (open: Open, look: Look) => Promise<void>> =
  {
    async 'first launch and exchange'(open, look) {
      const phone = await open('Ana', 'fresh');
      await look('onboarding', button(phone, 'Get started'));
      await phone.getByLabel('Your alias').fill(ALIAS);
      await press(phone, 'Get started');
      await look('empty library', button(phone, 'Search'));
      await press(phone, 'Search');
      await look('starters', phone.getByRole('slider'));
      await press(phone, 'Back');
      await goTo(phone, 'Recommendations');
      await look('too few ratings', text(phone, /^Need at least/));
      await goTo(phone, 'Exchange');
      await look('invitation', button(phone, 'Start exchange'));
      await startExchange(phone);
      await look('searching', text(phone, 'Looking for people'));

      const other = await open(ALIAS);
      await other.evaluate(() => (window.phone.radio.faults.payload = 'stall'));
      await connectAndAccept(other, phone);
      await look('transfer', phone.getByRole('progressbar'));
      await other.evaluate(() => window.phone.set({ radioOn: false }));
      await look('failure', text(phone, 'Connection lost'));
      await other.evaluate(() => {
        window.phone.radio.faults.payload = null;
        window.phone.set({ radioOn: true });
      });
      await press(phone, /^Retry/);
      await press(other, 'Accept');
      await look(
        'accept sheet',
        phone.getByRole('button', { name: 'Accept', disabled: false }),
      );
      await press(phone, 'Accept');
      await look('result', button(phone, 'View on map'));

      await press(other, 'Done');
      await press(other, 'Stop exchange');
      await press(other, /^Send as a file/);
      await other.getByRole('checkbox').click();
      const sealed = await downloadFrom(button(other, /^Seal for/));
      await press(phone, 'Done');
      await press(phone, 'Settings');
      await press(phone, 'Import or restore');
      await chooseFile(phone, 'sealed.json', sealed);
      await look('sealed file', button(phone, 'Accept'));
    },

    async 'club night'(open, look) {
      const phone = await openCrowded(open);
      const phrase = await phone.evaluate(async () => {
        await window.phone.bringSampleClub();
        return window.phone.samplePhrase;
      });
      await goTo(phone, 'Exchange');
      await press(phone, /^New club/);
      await press(phone, 'Join');
      await look('phrase', phone.getByRole('alert'));
      await phone.getByLabel("Tonight's phrase").fill(phrase);
      await press(phone, 'Join');
      await press(phone, 'Leave Idris out');
      await look('who has joined', text(phone, '4 here'));
      await press(phone, 'Start exchanging');
      await look('club night', text(phone, /^That is everyone/));
      await press(phone, 'End club night');
      await look('evening', button(phone, /^See all/));
      await press(phone, 'Done');
      await look('clubs', button(phone, /^Start club night/));
      await press(phone, /^Since last time/);
      await look('feed', button(phone, /stars/));
      await press(phone, 'Back');
      await press(phone, /^Everyone you have met/);
      await look('everyone', button(phone, /last met/));
      await press(phone, 'Back');
      await press(phone, /^Movie club/);
      await look('club', text(phone, 'Most divisive'));
      await press(phone, 'Edit club');
      await phone.getByLabel('Club name').fill(ALIAS);
      await look('club form', phone.getByRole('checkbox'));
      await press(phone, 'Save');
      await choose(phone, 'Members');
      await look('members', button(phone, /^See who is here/));
      await press(phone, /^Send as a file/);
      await look('send as a file', phone.getByRole('checkbox'));
    },

    async 'help, reminder and key'(open, look) {
      const phone = await open('Ana', 'sample');
      await phone.evaluate(() =>
        window.phone.set({ nearbyAllowed: false, clockShift: 2e9 }),
      );
      await phone.evaluate(() => window.phone.loseKey());
      await look(
        'lost key',
        phone.getByRole('button', { name: 'Not now', disabled: false }),
      );
      await press(phone, /^Take a new peer ID/);
      await look('new peer ID', button(phone, 'Take a new ID'));
      await press(phone, 'Take a new ID');
      await look('reminder', button(phone, 'Remind me later'));
      await press(phone, 'Back up');
      await press(phone, 'Cancel');
      await press(phone, 'Back');
      await goTo(phone, 'Exchange');
      await press(phone, 'Exchange help');
      await press(phone, 'Check my radio');
      await look('radio check', button(phone, 'Share the report'));
    },

    async movies(open, look) {
      const phone = await openCrowded(open);
      await press(phone, 'Filter');
      await look('library', button(phone, 'Genre: any'));
      await goTo(phone, 'Watchlist');
      await look('watchlist', button(phone, /^Remove Donau/));
      await press(phone, /^Donau/);
      await look('movie', phone.getByRole('slider'));
      await pickStars(phone.getByRole('slider'), 3);
      await look('watched', dialog(phone));
      await press(phone, 'Keep');
      await press(phone, /^Same movie as…/);
      await phone.getByRole('searchbox').last().fill('Alien');
      await look('same movie', button(phone, /^Aliens, 1986/));
      await press(phone, 'Back');
      await press(phone, 'Back');
      await press(phone, 'Search');
      await phone.getByRole('searchbox').fill('Matrix');
      await look('results', button(phone, /^The Matrix Reloaded/));
      await press(phone, 'Add a movie');
      await press(phone, 'Add movie');
      await look('movie form', phone.getByRole('alert'));
      await press(phone, 'Back');
      await press(phone, 'Back');
      await goTo(phone, 'Exchange');
      await press(phone, /will be sent/);
      await look('what you send', text(phone, 'About you'));
    },

    async 'diary and taste'(open, look) {
      const phone = await openCrowded(open);
      await press(phone, /^Donau/);
      await press(phone, /^Add to diary/);
      await choose(phone, 'Earlier');
      await phone.getByLabel('Note (optional)').fill(`${TITLE}\n\n`.repeat(20));
      await look('viewing', button(phone, 'Previous year'));
      await press(phone, 'Save');
      await press(phone, 'Keep');
      await press(phone, 'Back');
      await choose(phone, 'Diary');
      await look('diary', button(phone, /^Edit entry for Donau/));
      await choose(phone, 'Seen');
      await look('seen', button(phone, /as not seen$/));
      await choose(phone, 'Rated');
      await press(phone, /^Your taste/);
      await look('taste', text(phone, 'By genre'));
      await press(phone, /^Horror|^Drama/);
      await look('movies of a bar', button(phone, / · .*stars$/));
    },

    async 'map and people'(open, look) {
      const phone = await openCrowded(open);
      await goTo(phone, 'Map');
      await press(phone, /^No location/);
      await look('map', button(phone, /^🎬/));
      await choose(phone, 'Timeline');
      await look('timeline', button(phone, /^Kestrel/));
      await choose(phone, 'People');
      await choose(phone, 'Last met');
      await look('people', button(phone, /^🎬/));
      await press(phone, /^🎬/);
      await look('peer', text(phone, /movies in common/));
      await press(phone, 'Forget this peer');
      await look('forget', dialog(phone));
      await press(phone, 'Cancel');
      await choose(phone, 'Ratings');
      await look('peer ratings', button(phone, /stars$/));
      await choose(phone, 'Meetings');
      await look('peer sessions', button(phone, /view on map/));
    },

    async recommendations(open, look) {
      const phone = await openCrowded(open);
      await goTo(phone, 'Recommendations');
      await press(phone, 'How picks are made');
      await look('explainer', dialog(phone));
      await press(phone, 'Close');
      await press(phone, 'Watch together');
      await phone.getByRole('checkbox', { name: ALIAS }).click();
      await look('guests', button(phone, /^Find movies/));
      await press(phone, /^Find movies/);
      await look('group picks', button(phone, /or better/));
      await press(phone, /^Shortlist /);
      await press(phone, /^Shortlist /);
      await press(phone, /^Vote on/);
      await look('ballot', text(phone, 'You vote first'));
      await press(phone, /^Skip my vote/);
      await press(phone, /^Skip my vote/);
      await look('votes', button(phone, 'Vote again'));
      await press(phone, 'Back');
      await press(phone, 'Change who is here');
      await press(phone, 'Back');
      await press(phone, /^Algorithm/);
      await look('algorithms', dialog(phone));
      await press(phone, 'Close');
      await press(phone, 'Filter');
      await look('picks', text(phone, /^Computed/));
      await press(phone, /stars for you/);
      await press(phone, /^Director/);
      await look('filmography', text(phone, /^Seen \d/));
      await press(phone, 'Back');
      await press(phone, 'Back');
      await press(phone, /^Rate /);
      await look('rate', dialog(phone));
      await press(phone, 'Cancel');
      await press(phone, /^Hide /);
      await look('hide', dialog(phone));
      await press(phone, 'Not interested');
      await press(phone, 'Hidden movies');
      await look('hidden', button(phone, /^Unhide/));
    },

    async 'settings and files'(open, look) {
      const phone = await open(ALIAS, 'sample');
      await press(phone, 'Settings');
      await look('settings', button(phone, /^Change alias/));
      await phone
        .getByRole('switch', { name: 'Keep a diagnostics log' })
        .click();
      await press(phone, 'Encrypted backup');
      await press(phone, 'Back up');
      await look('passphrase', phone.getByRole('alert'));
      await press(phone, 'Cancel');
      await press(phone, 'Export local data as JSON');
      const exported = await downloadFrom(button(phone, 'Export'));

      await press(phone, 'Import or restore');
      await look('import', button(phone, 'Choose a file'));
      await chooseFile(
        phone,
        'club.csv',
        `Film;Year;Stars;Date\n${TITLE};1979;4,5;01/02/2024\nDune;;4;\n`,
      );
      await look('import question', button(phone, /^Day first/));
      await press(phone, /^Day first/);
      await look('import preview', button(phone, /Choose$/));
      await press(phone, /Choose$/);
      await look('import choice', dialog(phone));
      await press(phone, 'Search for it');
      await look('import search', phone.getByRole('searchbox'));
      await press(phone, 'Back');
      await press(phone, /^How the file was read/);
      await look('import reading', button(phone, /^Title: /));
      await press(phone, /^Title: /);
      await look('import setting', dialog(phone));
      await press(phone, 'Close');
      await press(phone, 'Import 1 movie');
      await look('imported', button(phone, 'Keep private'));
      await press(phone, 'Done');

      await press(phone, 'View the log');
      await look('log', button(phone, 'Share the log'));
      await press(phone, 'Back');
      await press(phone, 'About Foyer');
      await look('about', text(phone, 'Credits'));
      await press(phone, 'Back');
      await press(phone, 'Import or restore');
      await chooseFile(phone, 'export.json', exported);
      await look('restore', button(phone, 'Restore'));

      await phone.evaluate(() =>
        window.phone.storage.setMany({ 'watchlist/all/0a': '[["movieId' }),
      );
      await phone.reload();
      await look('recovery', button(phone, 'Try again'));
    },
  };
