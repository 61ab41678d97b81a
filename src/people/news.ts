import { listOf } from '../lib/rows';
import type { Task } from '../lib/task';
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

const mostInterestingFirst = (a: NewsItem, b: NewsItem) =>
  interest(b) - interest(a) || (a.movieId < b.movieId ? -1 : 1);

/** The feed gathers this many meetings at a time. */
export const FEED_PAGE = 5;

/**
 * What each meeting brought and no later one has replaced, for the first
 * `limit` of them that have anything.
 */
export function* newsOf(
  data: Pick<Data, 'ratings' | 'peerRatings'>,
  meetings: readonly Meeting[],
  limit = Infinity,
): Task<News[]> {
  const news: News[] = [];
  for (const meeting of meetings.filter(one => one.session.receivedCount > 0)) {
    const items = listOf(ratingsOf(data, meeting.peer.peerId))
      .filter(rating => rating.receivedSessionId === meeting.session.id)
      .map(rating => ({
        movieId: rating.movieId,
        theirs: rating.stars,
        was: rating.previousStars,
        mine: data.ratings.get(rating.movieId)?.stars,
      }));
    yield;
    if (items.length > 0) {
      news.push({ ...meeting, items: items.sort(mostInterestingFirst) });
    }
    if (news.length === limit) {
      break;
    }
  }
  return news;
}
