import { millisecondsInHour } from 'date-fns/constants';
import { union, without, xor } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';
import type { Movie } from '../model/movie';
import { NO_FILTER } from '../movies/filter';
import type { GroupPlan } from '../recommend/together';
import { MAX_SHORTLIST, type Ballot } from '../recommend/vote';
import type { Core } from './core';

const NIGHT_MS = 12 * millisecondsInHour;

interface TogetherState extends GroupPlan {
  vetoed: readonly string[];
  shortlist: readonly string[];
  /** The owner's, then each guest's in turn. */
  ballots: readonly Ballot[];
}

/** Tonight's group, wishes and vote. None of it is stored. */
export function createTogetherStore({ data, notices, lifetime, ports }: Core) {
  const state = createStore<TogetherState>(() => ({
    guests: [],
    aim: 'leastHappy',
    maxSeen: 0,
    filter: NO_FILTER,
    vetoed: [],
    shortlist: [],
    ballots: [],
  }));
  let openedAt = 0;

  const holdsRatingsOf = (peerId: string) =>
    !!data.state.getState().data?.peerRatings.get(peerId)?.size;

  /** Ballots cast by other people, or on other movies, no longer count. */
  const change = (fields: Partial<TogetherState>) =>
    state.setState({ ...fields, ballots: [] });

  const plan = ({ guests, ...wishes }: Partial<GroupPlan>) =>
    guests
      ? change({ ...wishes, guests: guests.filter(holdsRatingsOf) })
      : state.setState(wishes);

  // Someone who is forgotten leaves the group.
  const stopFollowing = data.state.subscribe(() => {
    const { guests } = state.getState();
    if (!guests.every(holdsRatingsOf)) {
      plan({ guests });
    }
  });
  lifetime.addEventListener('abort', stopFollowing);

  return {
    state,
    plan,

    /** A phone can keep the app alive from one movie night to the next. */
    dropEarlierNight() {
      const now = ports.clock.now();
      if (now - openedAt > NIGHT_MS) {
        change({ vetoed: [], shortlist: [] });
      }
      openedAt = now;
    },

    toggleGuest: (peerId: string) =>
      plan({ guests: xor(state.getState().guests, [peerId]) }),

    veto({ id, title }: Movie) {
      const { vetoed, shortlist, ballots } = state.getState();
      state.setState({ vetoed: union(vetoed, [id]) });
      if (shortlist.includes(id)) {
        change({ shortlist: without(shortlist, id) });
      }
      const after = state.getState();
      notices.show({
        text: `${title} is out for tonight.`,
        undo: () =>
          state.setState(now => ({
            vetoed: without(now.vetoed, id),
            // The vote comes back too, unless it has moved on.
            ...(now.ballots === after.ballots && { shortlist, ballots }),
          })),
      });
    },
    liftVetoes: () => state.setState({ vetoed: [] }),

    toggleShortlisted(movieId: string) {
      const shortlist = xor(state.getState().shortlist, [movieId]);
      if (shortlist.length > MAX_SHORTLIST) {
        notices.show({
          text: `A shortlist holds ${MAX_SHORTLIST} movies at most.`,
        });
      } else {
        change({ shortlist });
      }
    },

    /** `turn` counts from 0, so that a double tap cannot vote for the next person. */
    vote: (turn: number, ballot: Ballot) =>
      state.setState(({ ballots }) => ({
        ballots: [...ballots.slice(0, turn), ballot],
      })),
    clearShortlist: () => change({ shortlist: [] }),
    clearBallots: () => change({}),
  };
}
