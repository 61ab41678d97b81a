import { mapValues } from 'es-toolkit/object';
import { WORDS } from '../src/exchange/club/words';
import type { Movie } from '../src/model/movie';
import { clubOf } from '../test/support/clubNight';
import {
  peerIdFor,
  sampleIdentities,
  withRatings,
} from '../test/support/history';
import { startPhone } from '../test/support/phone';
import { acceptEveryone } from '../test/support/swap';
import { catalogue } from './catalogue';
import { createBrowserRadio } from './radio';
import { sampleOpinions } from './sampleData';

/** The sample history has met the first two, when they had seen fewer movies. */
const RATING_COUNTS = { Kestrel: 260, Wren: 235, Juniper: 310 };
const CLUB = { Agnès: 320, Bruno: 140, Chantal: 260, Idris: 90, Yasujiro: 210 };
const VISITS_KEY = 'foyer-sample-club-visits';

export const SAMPLE_PHRASE = [100, 300, 500, 700, 900]
  .map(at => WORDS[at])
  .join(' ');

/** Puts sample people in range of this browser's phones. Returns how to send them home. */
export async function bringSamplePeople(): Promise<() => void> {
  const phones = await arriveAll(RATING_COUNTS);
  phones.forEach(acceptEveryone);
  await Promise.all(phones.map(phone => phone.exchange.start()));
  return () => phones.forEach(phone => phone.dispose());
}

/** The same for a club in the middle of an evening. At each visit they have seen more. */
export async function bringSampleClub(): Promise<() => void> {
  const visits = Number(localStorage.getItem(VISITS_KEY));
  localStorage.setItem(VISITS_KEY, String(visits + 1));
  const phones = await arriveAll(mapValues(CLUB, count => count + 3 * visits));
  for (const phone of phones) {
    await phone.clubNight.start(clubOf(phone), { phrase: SAMPLE_PHRASE });
    phone.clubNight.beginExchanging();
    // They remember nobody between visits, so they take every caller for a member.
    const { invitation } = phone.exchange.state.getState();
    phone.exchange.invite({ ...invitation!, verdictOn: () => 'accept' });
  }
  return () => phones.forEach(phone => phone.dispose());
}

async function arriveAll(ratingCounts: Record<string, number>) {
  const movies = await catalogue.all();
  return Promise.all(
    Object.entries(ratingCounts).map(([alias, count]) =>
      arrive(alias, movies, count),
    ),
  );
}

async function arrive(alias: string, movies: readonly Movie[], count: number) {
  const phone = await startPhone({ link: createBrowserRadio().link });
  await phone.data.changeAll(data =>
    withRatings(data, sampleOpinions(alias, movies, count)),
  );
  await phone.data.changeAll(data => ({
    identity: sampleIdentities.get(alias),
    profile: {
      ...data.profile,
      alias,
      peerId: peerIdFor(alias),
      captureLocation: false,
    },
  }));
  return phone;
}
