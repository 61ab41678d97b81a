import { without } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import type { CollectedData } from '../model/data';
import { mapRows, rowsWhere, withoutRow, withRow } from '../lib/rows';
import { sentIdOf, versionsOf } from './heldRating';

/**
 * Deletes a peer's ratings and whatever would still betray them: the movies
 * that only they rated, their place in clubs, and the saved recommendations
 * built on them. Meetings that stay keep the peer's row, for the alias.
 */
export function forgetPeer(
  data: CollectedData,
  peerId: string,
  { meetingsToo }: { meetingsToo: boolean },
): Partial<CollectedData> {
  const peerRatings = withoutRow(data.peerRatings, peerId);
  const stillRated = new Set<string>();
  peerRatings.forEach(ratings =>
    ratings.forEach(held =>
      versionsOf(held).forEach(rating => stillRated.add(sentIdOf(rating))),
    ),
  );
  const peer = meetingsToo ? undefined : data.peers.get(peerId);
  return {
    peerRatings,
    peerMovies: rowsWhere(data.peerMovies, movie => stillRated.has(movie.id)),
    runs: rowsWhere(data.runs, run => !run.peerIds.includes(peerId)),
    peers: withRow(data.peers, peerId, peer && omit(peer, ['cursor'])),
    clubs: mapRows(data.clubs, club => ({
      ...club,
      memberIds: without(club.memberIds, peerId),
    })),
    sessions: meetingsToo
      ? rowsWhere(data.sessions, session => session.peerId !== peerId)
      : data.sessions,
  };
}
