import assert from 'node:assert';
import { PAYLOAD_LIMITS } from '../../../src/exchange/payload';
import { importSealed, sealFor } from '../../support/sealedFile';
import { swap } from '../../support/swap';
import { checkDelivered, sharedBy } from '../invariants';

function holdsEverything(holder, sender, count) {
  checkDelivered(sender, holder, count);
  const delivered = (sender.delivered[holder.name] ??= {});
  const sentAt = sender.expected.step;
  sharedBy(sender).forEach(one => (delivered[one.film] = { ...one, sentAt }));
}

/** Runs an exchange, and checks each direction that its receiver calls done. */
async function meet(caller, callee, count) {
  const owners = [caller, callee];
  const movies = owners.map(({ data }) => data.movies);
  const sessions = await swap(caller.phone, callee.phone);
  owners.forEach((holder, at) => {
    const sender = owners[1 - at];
    const shared = sharedBy(sender);
    sender.offered[holder.name].push(...shared);
    assert(
      holder.data.movies === movies[at],
      `The exchange changed ${holder.name}'s own movies.`,
    );
    if (sessions[at]?.state === 'done') {
      assert(
        sessions[at].receivedCount <= shared.length,
        `${sender.name} sent more ratings than are shared.`,
      );
      count(
        'a private rating sits out an exchange',
        sender.data.ratings.size > shared.length,
      );
      count(
        'a peer has another id for a film',
        holder.data.peerMovieAliases.size > 0,
      );
      count('ratings wait for another exchange', !!sessions[at].remainingCount);
      if (!sessions[at].remainingCount) {
        holdsEverything(holder, sender, count);
      }
    }
  });
  return sessions;
}

const bothEndDone = sessions =>
  sessions.forEach(({ state, error }) =>
    assert(state === 'done', `The exchange ended with "${error}".`),
  );

/** A file may be refused only for one of `reasons`, and then changes nothing. */
async function isTaken(reader, text, reasons, count) {
  const before = reader.data;
  const { name, problem } = await importSealed(reader.phone, text);
  reader.phone.imports.reset();
  count('a sealed file is refused', !!problem);
  assert(
    !problem || (reasons.test(problem) && reader.data === before),
    `${reader.name} is told "${problem}"`,
  );
  return name === 'received';
}

const chooseOther = pick => ({ other: pick.other() });

const holdsNothing = (holder, other) =>
  assert(
    holder.heldFrom(other).length === 0,
    `${holder.name} still holds ${other.name}'s ratings.`,
  );

export const peopleOperations = {
  exchange: {
    weight: 6,
    choose: chooseOther,
    says: ({ other }) => `exchanges with ${other}`,
    async run(owner, { other }, { owners, count }) {
      // A handshake takes longer than twenty other steps.
      if (owner.data.movies.size + owners[other].data.movies.size === 0) {
        return;
      }
      const sessions = await meet(owner, owners[other], count);
      return () => bothEndDone(sessions);
    },
  },

  droppedExchange: {
    weight: 1,
    choose: chooseOther,
    says: ({ other }) => `loses the link while sending to ${other}`,
    async run(owner, { other }, { owners, count }) {
      const { faults } = owner.phone.radio;
      faults.payload = 'drop';
      await meet(owner, owners[other], count);
      faults.payload = null;
      return () => {};
    },
  },

  partialExchange: {
    weight: 3,
    choose: pick => ({
      other: pick.other(),
      isAfresh: pick.one([true, false]),
    }),
    says: ({ other, isAfresh }) =>
      `exchanges one rating with ${other}${isAfresh ? ', who has just cleared collected data' : ''}`,
    async run(owner, { other, isAfresh }, { owners, count }) {
      await (isAfresh && owners[other].phone.profile.clearCollected());
      const { ratings } = PAYLOAD_LIMITS;
      PAYLOAD_LIMITS.ratings = 1;
      const sessions = await meet(owner, owners[other], count).finally(
        () => (PAYLOAD_LIMITS.ratings = ratings),
      );
      return () => bothEndDone(sessions);
    },
  },

  sealFile: {
    weight: 3,
    needsSpace: true,
    choose: pick => ({
      other: pick.other(),
      isOpenedNow: pick.one([true, false]),
    }),
    says: ({ other, isOpenedNow }) =>
      `seals a file for ${other}${isOpenedNow ? ', who imports it' : ''}`,
    async run(owner, { other, isOpenedNow }, { owners, count }) {
      const reader = owners[other];
      if (!owner.data.peers.has(reader.data.profile.peerId)) {
        await meet(owner, reader, count);
      }
      const text = await sealFor(owner.phone, [reader.phone]);
      owner.offered[other].push(...sharedBy(owner));
      owner.sealed.push({ reader, text });
      if (isOpenedNow && (await isTaken(reader, text, /older/, count))) {
        holdsEverything(reader, owner, count);
      }
      return () => {};
    },
  },

  openSealedFile: {
    weight: 3,
    choose: pick => ({ at: pick.one([0, -1]) }),
    says: ({ at }) => `has the ${at ? 'last' : 'first'} sealed file imported`,
    async run(owner, { at }, { count }) {
      const { reader, text } = owner.sealed.at(at) ?? {};
      if (text) {
        await isTaken(reader, text, /older|file before|someone else/, count);
        return () => {};
      }
    },
  },

  forget: {
    weight: 1,
    choose: pick => ({
      other: pick.other(),
      meetingsToo: pick.one([true, false]),
    }),
    says: ({ other, meetingsToo }) =>
      `forgets ${other}${meetingsToo ? ' and their meetings' : ''}`,
    async run(owner, { other, meetingsToo }, { owners }) {
      const peer = owner.data.peers.get(owners[other].data.profile.peerId);
      if (peer) {
        await owner.phone.people.forget(peer, { meetingsToo });
        return () => holdsNothing(owner, owners[other]);
      }
    },
  },

  clear: {
    weight: 1,
    says: () => 'clears collected data',
    async run(owner, _, { owners }) {
      if (owner.data.peers.size > 0) {
        await owner.phone.profile.clearCollected();
        return () =>
          Object.values(owners).forEach(other => holdsNothing(owner, other));
      }
    },
  },
};
