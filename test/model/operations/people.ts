import assert from 'node:assert';
import { swap } from '../../support/swap';
import { checkDelivered, sharedBy } from '../invariants';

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
      checkDelivered(sender, holder, count);
      const delivered = (sender.delivered[holder.name] ??= {});
      const sentAt = sender.expected.step;
      shared.forEach(one => (delivered[one.film] = { ...one, sentAt }));
    }
  });
  return sessions;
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
      return () =>
        sessions.forEach(({ state, error }) =>
          assert(state === 'done', `The exchange ended with "${error}".`),
        );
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
