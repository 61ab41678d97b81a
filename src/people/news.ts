import { listOf } from '../lib/rows';
import { eachInSteps, mapInSteps, type Task } from '../lib/task';
import type { Data } from '../model/data';
import type { Opinions } from './comparison';
import type { Meeting } from './meetings';
import { ratingsOf } from './ratingsOf';

/** `was` is what the peer gave the movie before, if it is a change. */
export type NewsItem = Opinions & { was?: number };

export interface News extends Meeting {
  items: NewsItem[];
}

/** Changed minds come first, then movies that the owner has rated too, then the best. */
const interest = ({ was, mine, theirs }: NewsItem) =>
  (was ? 20 : 0) + (mine ? 10 : 0) + theirs;

/** What each meeting brought and no later one has replaced. Meetings with nothing are left out. */
export function* newsOf(
  data: Pick<Data, 'ratings' | 'peerRatings'>,
  meetings: readonly Meeting[],
): Task<News[]> {
  const bySession = new Map<string, News>(
    meetings.map(meeting => [meeting.session.id, { ...meeting, items: [] }]),
  );
  for (const peerId of new Set(meetings.map(({ peer }) => peer.peerId))) {
    yield* eachInSteps(listOf(ratingsOf(data, peerId)), rating =>
      bySession.get(rating.receivedSessionId)?.items.push({
        movieId: rating.movieId,
        theirs: rating.stars,
        was: rating.previousStars,
        mine: data.ratings.get(rating.movieId)?.stars,
      }),
    );
  }
  return yield* mapInSteps(
    listOf(bySession).filter(({ items }) => items.length > 0),
    news => ({
      ...news,
      items: news.items.sort(
        (a, b) => interest(b) - interest(a) || (a.movieId < b.movieId ? -1 : 1),
      ),
    }),
    1,
  );
}
