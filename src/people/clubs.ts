import { union } from 'es-toolkit/array';
import { v4 as uuid } from 'uuid';
import { listOf, withRow } from '../lib/rows';
import type { Data } from '../model/data';
import type { Club, ExchangeSession } from '../model/people';

/** A new club, under a name that needs no typing. */
export function nextClub(clubs: Data['clubs'], createdAt: number): Club {
  const taken = listOf(clubs).map(club => club.name);
  let name = 'Movie club';
  for (let number = 2; taken.includes(name); number++) {
    name = `Movie club ${number}`;
  }
  return { id: uuid(), name, memberIds: [], createdAt };
}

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
