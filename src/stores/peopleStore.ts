import { omit } from 'es-toolkit/object';
import { withoutRow, withRow } from '../lib/rows';
import { cleanText } from '../lib/text';
import type { Club, Peer } from '../model/people';
import { nameOf } from '../people/alias';
import { forgetPeer } from '../people/forget';
import type { Core } from './core';

export function createPeopleStore({ data, notices, log }: Core) {
  return {
    /** False if it could not be saved, and so nothing was forgotten. */
    async forget(peer: Peer, options: { meetingsToo: boolean }) {
      const saved = await data.erase(all =>
        forgetPeer(all, peer.peerId, options),
      );
      if (saved) {
        const gone = options.meetingsToo ? 'ratings and meetings' : 'ratings';
        log.note(`Forgot someone's ${gone}`);
        notices.show({ text: `Forgot ${nameOf(peer)}'s ${gone}.` });
      }
      return saved !== null;
    },

    /** An empty one removes it. */
    setNickname: (peerId: string, typed: string) =>
      data.changeAll(({ peers }) => {
        const [peer, nickname] = [peers.get(peerId), cleanText(typed)];
        const named =
          peer && (nickname ? { ...peer, nickname } : omit(peer, ['nickname']));
        return { peers: withRow(peers, peerId, named) };
      }),

    saveClub: (club: Club) =>
      data.changeAll(({ clubs }) => ({
        clubs: withRow(clubs, club.id, { ...club, name: cleanText(club.name) }),
      })),

    deleteClub: ({ id }: Club) =>
      data.changeAll(({ clubs }) => ({ clubs: withoutRow(clubs, id) })),
  };
}
