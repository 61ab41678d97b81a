/** Who is at a club night, and how far this phone has got with each. */
import { sortBy } from 'es-toolkit/array';
import { listOf } from '../../lib/rows';
import type { Data } from '../../model/data';
import type { ExchangeSession } from '../../model/people';
import { meetingsOf } from '../../people/meetings';
import type { NearbyPhone } from '../../ports/PeerLink';
import { statusOf, type Encounter } from '../encounter';
import type { Person } from '../hello';
import { likelyPeer } from '../nearby';
import { isLeftOut, membersOf, type Evening } from './evening';

export interface Attendee extends Person {
  /** Their peer ID, or their phone's handle until that is known. */
  key: string;
  status: 'done' | 'transferring' | 'here' | 'away' | 'leftOut';
  /** Their latest meeting of the evening. */
  session?: ExchangeSession;
  encounter?: Encounter;
}

export type Attendance = ReturnType<typeof attendanceOf>;

export function attendanceOf(
  evening: Evening,
  data: Pick<Data, 'clubs' | 'peers' | 'sessions'>,
  nearby: readonly NearbyPhone[],
) {
  const meetings = meetingsOf(data, evening.id);
  const people = new Map<string, Person & { encounter?: Encounter }>();
  membersOf(evening, data.clubs)
    .flatMap(peerId => data.peers.get(peerId) ?? [])
    .concat(meetings.map(({ peer }) => peer))
    .forEach(({ peerId, alias }) => people.set(peerId, { peerId, alias }));

  const advertised = new Set<string | undefined>();
  const others: NearbyPhone[] = [];
  nearby.forEach(phone => {
    const encounter = evening.calls.get(phone.handle)?.answered;
    const peer = encounter?.peer;
    if (!encounter) {
      advertised.add(likelyPeer(phone.label, data.peers)?.peerId);
    } else if (
      peer &&
      encounter.outcome !== 'notInvited' &&
      (peer.knowsPhrase || people.has(peer.peerId ?? ''))
    ) {
      const { peerId, alias } = peer;
      people.set(peerId ?? phone.handle, { peerId, alias, encounter });
    } else {
      others.push(phone);
    }
  });

  function statusTonight(person: Omit<Attendee, 'status'>): Attendee['status'] {
    if (statusOf(person.encounter) === 'transferring') {
      return 'transferring';
    }
    if (person.session) {
      return 'done';
    }
    if (isLeftOut(evening, person)) {
      return 'leftOut';
    }
    return person.encounter || advertised.has(person.key) ? 'here' : 'away';
  }

  const attendees = sortBy(
    Array.from(people, ([key, person]): Attendee => {
      const session = meetings.find(({ peer }) => peer.peerId === key)?.session;
      const attendee = { ...person, key, session };
      return { ...attendee, status: statusTonight(attendee) };
    }),
    [({ alias }) => alias.toLowerCase()],
  );

  const expected = attendees.filter(({ status }) => status !== 'leftOut');
  const hasMoreToSend = listOf(evening.calls).some(
    ({ answered }) => answered?.outgoing?.remaining,
  );
  /** Nothing is left to pass either way. */
  const isFinishedWith = (some: Attendee[]) =>
    some.length > 0 &&
    !hasMoreToSend &&
    some.every(
      ({ session }) => session?.deliveryConfirmed && !session.remainingCount,
    );
  return {
    attendees,
    /** In range, and not part of this evening. */
    others,
    done: expected.filter(({ session }) => session).length,
    expected: expected.length,
    isComplete: isFinishedWith(expected),
    /** Complete but for members who are away. */
    isRoomDone: isFinishedWith(expected.filter(one => one.status !== 'away')),
  };
}
