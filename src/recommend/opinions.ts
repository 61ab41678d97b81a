/** Who gave a movie what, for the notes that explain a pick. */
import { partition } from 'es-toolkit/array';
import { spokenStars } from '../lib/text';
import type { Corpus } from './corpus';
import { starsOf, type PeerRater } from './ratingTable';

/** Fewer stars than this speak against a movie. */
export const PASS_STARS = 3;

export const opinionsOf = <Peer extends PeerRater>(
  { aliasOf }: Corpus,
  peers: readonly Peer[],
  column: number,
) =>
  peers
    .filter(peer => starsOf(peer, column) !== undefined)
    .map(peer => ({
      peer,
      alias: aliasOf(peer),
      stars: starsOf(peer, column)!,
    }));

/** Of one or two: "Kestrel gave it 5 stars and Noor 4.5", "Ada and Bo gave it 4 stars". */
export function gaveIt(opinions: { alias: string; stars: number }[]) {
  const { stars } = opinions[0]!;
  const [agreed, others] = partition(opinions, one => one.stars === stars);
  return [
    `${agreed.map(one => one.alias).join(' and ')} gave it ${spokenStars(stars)}`,
    ...others.map(one => `${one.alias} ${one.stars}`),
  ].join(' and ');
}

/** The note for a pick that rests on the evidence alone. */
export function becauseOfEvidence(corpus: Corpus, column: number) {
  const fondest = opinionsOf(corpus, corpus.table.peers, column)
    .filter(({ stars }) => stars >= PASS_STARS)
    .sort((a, b) => b.stars - a.stars)
    .slice(0, 2);
  return fondest.length > 0
    ? `Because ${gaveIt(fondest)}.`
    : 'Nothing you rated points to it, so it would be something new.';
}
