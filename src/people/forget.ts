import type { CollectedData } from '../model/data';
import { rowsWhere, withoutRow } from '../lib/rows';
import { sentIdOf } from './peerMovies';

/**
 * Deletes a peer's ratings and whatever would still betray them: the movies
 * that only they rated, and the saved recommendations built on them. Meetings
 * that stay keep the peer's row, for the alias.
 */
export function forgetPeer(
  data: CollectedData,
  peerId: string,
  { meetingsToo }: { meetingsToo: boolean },
): Partial<CollectedData> {
  const peerRatings = withoutRow(data.peerRatings, peerId);
  const stillRated = new Set<string>();
  peerRatings.forEach(ratings =>
    ratings.forEach(rating => stillRated.add(sentIdOf(rating))),
  );
  return {
    peerRatings,
    peerMovies: rowsWhere(data.peerMovies, movie => stillRated.has(movie.id)),
    runs: rowsWhere(data.runs, run => !run.peerIds.includes(peerId)),
    peers: meetingsToo ? withoutRow(data.peers, peerId) : data.peers,
    sessions: meetingsToo
      ? rowsWhere(data.sessions, session => session.peerId !== peerId)
      : data.sessions,
  };
}
