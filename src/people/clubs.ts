import { union } from 'es-toolkit/array';
import { v4 as uuid } from 'uuid';
import { withRow } from '../lib/rows';
import type { Data } from '../model/data';
import type { Club, ExchangeSession } from '../model/people';

/** A new club, under a name that needs no typing. */
export const nextClub = ({ size }: Data['clubs'], createdAt: number): Club => ({
  id: uuid(),
  name: size > 0 ? `Movie club ${size + 1}` : 'Movie club',
  memberIds: [],
  createdAt,
});

/** Stores the club too, if it is new. */
export function withMembers(
  { clubs }: Pick<Data, 'clubs'>,
  club: Club,
  peerIds: string[],
) {
  const held = clubs.get(club.id) ?? { ...club, memberIds: [] };
  const memberIds = union(held.memberIds, peerIds);
  return { clubs: withRow(clubs, club.id, { ...held, memberIds }) };
}

/** An evening outlives its club. */
export const nameOfEvening = (
  clubs: Data['clubs'],
  session?: ExchangeSession,
) => clubs.get(session?.evening?.clubId ?? '')?.name ?? 'Club night';
