import { createBundledSource } from '../src/movies/catalogue/bundledSource';
import type { Movie } from '../src/model/movie';
import {
  peerIdFor,
  sampleIdentities,
  withRatings,
} from '../test/support/history';
import { startPhone } from '../test/support/phone';
import { acceptEveryone } from '../test/support/swap';
import { createBrowserRadio } from './radio';
import { sampleOpinions } from './sampleData';

/** The sample history has met the first two, when they had seen fewer movies. */
const RATING_COUNTS = { Kestrel: 260, Wren: 235, Juniper: 310 };

/** Puts sample people in range of this browser's phones. Returns how to send them home. */
export async function bringSamplePeople(): Promise<() => void> {
  const catalogue = await createBundledSource().all();
  const phones = await Promise.all(
    Object.entries(RATING_COUNTS).map(([alias, count]) =>
      arrive(alias, catalogue, count),
    ),
  );
  return () => phones.forEach(phone => phone.dispose());
}

async function arrive(
  alias: string,
  catalogue: readonly Movie[],
  count: number,
) {
  const phone = await startPhone({ link: createBrowserRadio().link });
  await phone.data.changeAll(data => ({
    ...withRatings(data, sampleOpinions(alias, catalogue, count)),
    identity: sampleIdentities.get(alias),
    profile: {
      ...data.profile,
      alias,
      peerId: peerIdFor(alias),
      captureLocation: false,
    },
  }));
  acceptEveryone(phone);
  await phone.exchange.start();
  return phone;
}
