import { union } from 'es-toolkit/array';
import { v4 as uuid } from 'uuid';
import { withRow } from '../lib/rows';
import { cleanText } from '../lib/text';
import type { Data } from '../model/data';
import type { Club } from '../model/people';

export const newClub = (name: string, createdAt: number): Club => ({
  id: uuid(),
  name: cleanText(name),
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
