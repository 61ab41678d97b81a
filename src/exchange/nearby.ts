import { listOf, type Rows } from '../lib/rows';
import { fold } from '../lib/text';
import type { Peer } from '../model/people';
import type { NearbyPhone } from '../ports/PeerLink';
import { couldBeLabelOf } from './bluetooth/advert';
import type { Encounter } from './encounter';
import type { Person } from './hello';

export interface NearbyPeer extends NearbyPhone {
  inRange: boolean;
  encounter?: Encounter;
}

/**
 * Everyone in range, with our last encounter. The latest one stays listed when
 * its phone is out of sight, so that the owner can read what went wrong.
 */
export function listNearbyPeers(
  nearby: readonly NearbyPhone[],
  earlier: Rows<Encounter>,
  latest: Encounter | null,
): NearbyPeer[] {
  // A phone whose app was restarted comes back under another handle.
  const isRestarted = ({ handle, label }: NearbyPhone) =>
    !!latest?.outcome &&
    latest.outcome !== 'done' &&
    !earlier.has(handle) &&
    couldBeLabelOf(label, latest.peer?.alias ?? latest.label ?? '');
  const theirs =
    nearby.find(({ handle }) => handle === latest?.handle) ??
    nearby.find(isRestarted);
  const inRange = nearby.map(phone => ({
    ...phone,
    inRange: true,
    encounter: (phone === theirs && latest) || earlier.get(phone.handle),
  }));
  if (!latest || latest.outcome === 'done' || theirs) {
    return inRange;
  }
  const { handle, label } = latest;
  return [{ handle, label, inRange: false, encounter: latest }, ...inRange];
}

/** The one known person whom an advert could be from. It proves nothing. */
export function likelyPeer(label: string | null, peers: Rows<Peer>) {
  const fits = listOf(peers).filter(peer => couldBeLabelOf(label, peer.alias));
  return fits.length === 1 ? fits[0] : undefined;
}

/** Anyone can take any alias, so the owner is told when a name and an ID disagree. */
export function aliasCaution({ peerId, alias }: Person, peers: Rows<Peer>) {
  const known = peers.get(peerId ?? '');
  if (known) {
    return known.alias === alias ? null : `You knew them as ${known.alias}.`;
  }
  const plain = (name: string) => fold(name) || name;
  const namesake = listOf(peers)
    .flatMap(peer => [peer.alias, peer.nickname ?? peer.alias])
    .find(name => plain(name) === plain(alias));
  return namesake ? `This is not the phone you know as ${namesake}.` : null;
}
