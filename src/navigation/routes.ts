import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

export type TabRoutes = {
  Library: undefined;
  Watchlist: undefined;
  Exchange: undefined;
  /** With a session, the map opens on it. */
  Map: { sessionId: string } | undefined;
  Recommendations: undefined;
};

export type AppRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  MovieSearch: undefined;
  MovieDetail: { movieId: string };
  /** A director's or an actor's movies. */
  Filmography: { name: string };
  /** Corrects a movie, or adds one that starts with this title. */
  MovieForm: { movieId: string } | { title: string };
  SameMovie: { movieId: string };
  /** Edits an entry of the diary, or logs a new one. */
  Viewing: { movieId: string; viewingId?: string };
  Taste: undefined;
  TasteMovies: { title: string; movieIds: string[] };
  ExchangeHelp: undefined;
  SendPreview: undefined;
  ExchangeResult: { sessionId: string };
  PeerDetail: { peerId: string; view?: 'ratings' };
  People: undefined;
  /** `within` narrows it to one session or one club night. */
  Feed: { within: string } | undefined;
  SendFile: { peerIds: string[] } | undefined;
  Club: { clubId: string };
  /** These two make a new club if none is named. */
  ClubForm: { clubId: string } | undefined;
  ClubPhrase: { clubId: string } | undefined;
  Evening: { eveningId: string };
  WatchTogether: undefined;
  HiddenMovies: undefined;
  Settings: { opensOn: 'backup' } | undefined;
  /** One picker for other apps' exports, and for Foyer's own exports and backups. */
  Import: undefined;
  ImportSearch: { rowKey: string };
  Diagnostics: undefined;
  About: undefined;
};

export interface ScreenProps<Name extends keyof (AppRoutes & TabRoutes)> {
  route: RouteProp<AppRoutes & TabRoutes, Name>;
}

/** `popTo('Tabs', { screen })` reaches a tab from anywhere. */
export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<AppRoutes>>();

/** Leaves this screen and no other: a second tap, or a slow save, can come once it has gone. */
export function useGoBack() {
  const navigation = useAppNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
