/** Who gave a movie what, for the notes that explain a pick. */
import { spokenStars } from '../lib/text';
import type { Corpus } from './corpus';
import { starsOf, type PeerRater } from './ratingTable';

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

/** "Kestrel gave it 5 stars and Noor 4.5". */
export const gaveIt = (opinions: { alias: string; stars: number }[]) =>
  opinions
    .map(({ alias, stars }, at) =>
      at === 0 ? `${alias} gave it ${spokenStars(stars)}` : `${alias} ${stars}`,
    )
    .join(' and ');

/** The note for a pick that rests on the evidence alone. */
export function becauseOfEvidence(corpus: Corpus, column: number) {
  const fondest = opinionsOf(corpus, corpus.table.peers, column)
    .sort((a, b) => b.stars - a.stars)
    .slice(0, 2);
  return fondest.length > 0
    ? `Because ${gaveIt(fondest)}.`
    : 'Nothing you rated points to it, so it would be something new.';
}
