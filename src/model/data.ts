import type {
  ExchangeSession,
  HiddenMovie,
  Identity,
  ImportMatch,
  LogEntry,
  Movie,
  MyRating,
  Peer,
  PeerRating,
  Profile,
  RecommendationRun,
  WatchlistItem,
} from './schemas';
import type { Rows } from '../lib/rows';

/** What the owner made. The first screen needs nothing else. */
export interface OwnData {
  identity: Identity;
  profile: Profile;
  ratings: Rows<MyRating>;
  watchlist: Rows<WatchlistItem>;
  hidden: Rows<HiddenMovie>;
  /** Every movie that the owner rated, saved, hid or added. */
  movies: Rows<Movie>;
  importMatches: Rows<ImportMatch>;
  log: Rows<LogEntry>;
}

/** What came from meeting people. It is read after the first screen. */
export interface CollectedData {
  peers: Rows<Peer>;
  /** By peer ID, then by movie id. */
  peerRatings: Rows<Rows<PeerRating>>;
  /** The title, year and genres of every movie that a peer rated. */
  peerMovies: Rows<Movie>;
  sessions: Rows<ExchangeSession>;
  runs: Rows<RecommendationRun>;
}

/**
 * Everything on the phone. Nothing in it is ever mutated: a change returns new
 * collections, and whatever kept its identity is neither written nor redrawn.
 */
export type Data = OwnData & CollectedData;

export const nothingCollected: CollectedData = {
  peers: new Map(),
  peerRatings: new Map(),
  peerMovies: new Map(),
  sessions: new Map(),
  runs: new Map(),
};
