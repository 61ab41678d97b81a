import type { Rows } from '../lib/rows';
import type { LogEntry } from './diagnosticsLog';
import type { UnansweredRow } from './imports';
import type {
  HiddenMovie,
  ImportMatch,
  MyRating,
  Tombstone,
  Viewing,
  WatchlistItem,
} from './library';
import type { MovieAlias, SavedMovie } from './movie';
import type { Identity, Profile } from './owner';
import type { Club, ExchangeSession, Peer, PeerRating } from './people';
import type { RecommendationRun } from './runs';

/** What the owner made. The first screen needs nothing else. */
export interface OwnData {
  identity: Identity;
  profile: Profile;
  ratings: Rows<MyRating>;
  tombstones: Rows<Tombstone>;
  watchlist: Rows<WatchlistItem>;
  hidden: Rows<HiddenMovie>;
  diary: Rows<Viewing>;
  /** Every movie that the owner rated, saved, hid, saw or added. */
  movies: Rows<SavedMovie>;
  movieAliases: Rows<MovieAlias>;
  importMatches: Rows<ImportMatch>;
  unanswered: Rows<UnansweredRow>;
  log: Rows<LogEntry>;
}

/** What came from meeting people. It is read after the first screen. */
export interface CollectedData {
  peers: Rows<Peer>;
  /** By peer ID, then by movie id. */
  peerRatings: Rows<Rows<PeerRating>>;
  /** The title, year and genres of what peers rated, under the ids they sent. */
  peerMovies: Rows<SavedMovie>;
  /** These rest on a peer's word, so they place only peers' ratings. */
  peerMovieAliases: Rows<MovieAlias>;
  sessions: Rows<ExchangeSession>;
  clubs: Rows<Club>;
  runs: Rows<RecommendationRun>;
}

/**
 * Everything on the phone. Nothing in it is ever mutated: a change returns new
 * collections, and whatever kept its identity is neither written nor redrawn.
 */
export type Data = OwnData & CollectedData;

export const emptyLibrary: Omit<OwnData, 'identity' | 'profile'> = {
  ratings: new Map(),
  tombstones: new Map(),
  watchlist: new Map(),
  hidden: new Map(),
  diary: new Map(),
  movies: new Map(),
  movieAliases: new Map(),
  importMatches: new Map(),
  unanswered: new Map(),
  log: new Map(),
};

export const nothingCollected: CollectedData = {
  peers: new Map(),
  peerRatings: new Map(),
  peerMovies: new Map(),
  peerMovieAliases: new Map(),
  sessions: new Map(),
  clubs: new Map(),
  runs: new Map(),
};
