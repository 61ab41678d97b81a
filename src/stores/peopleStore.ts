import type { Peer } from '../model/people';
import { forgetPeer } from '../people/forget';
import type { Core } from './core';

export function createPeopleStore({ data, notices, log }: Core) {
  return {
    /** False if it could not be saved, and so nothing was forgotten. */
    async forget({ peerId, alias }: Peer, options: { meetingsToo: boolean }) {
      const saved = await data.erase(all => forgetPeer(all, peerId, options));
      if (saved) {
        const gone = options.meetingsToo ? 'ratings and meetings' : 'ratings';
        log.note(`Forgot a peer's ${gone}`);
        notices.show({ text: `Forgot ${alias}'s ${gone}.` });
      }
      return saved !== null;
    },
  };
}
