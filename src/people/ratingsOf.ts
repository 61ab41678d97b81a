import type { Data } from '../model/data';
import type { PeerRating } from '../model/people';
import type { Rows } from '../lib/rows';

const NONE: Rows<PeerRating> = new Map();

/** Empty for someone who was forgotten, or whose ratings never arrived. */
export const ratingsOf = (
  { peerRatings }: Pick<Data, 'peerRatings'>,
  peerId: string,
) => peerRatings.get(peerId) ?? NONE;
