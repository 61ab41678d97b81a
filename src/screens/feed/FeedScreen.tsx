import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { formatDay } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { nameOf } from '../../people/alias';
import { FEED_PAGE, type News, type NewsItem } from '../../people/news';
import { palette } from '../../theme';
import { PushedScreen } from '../common/Screen';
import { useMeetings } from '../common/useMeetings';
import { OpinionRow } from '../people/OpinionRow';
import { MeetingRow } from './MeetingRow';
import { useNews } from './useNews';

/** A first meeting brings a whole library, which would bury everyone else. */
const SHOWN_OF_EACH = 6;

type Row = { key: string; news: News } & (
  { kind: 'meeting' | 'more' } | { kind: 'movie'; item: NewsItem }
);

function rowsOf(news: News, limit: number): Row[] {
  const { id } = news.session;
  const movies = news.items.slice(0, limit).map((item): Row => ({
    kind: 'movie',
    key: id + item.movieId,
    news,
    item,
  }));
  const more: Row[] =
    news.items.length > limit ? [{ kind: 'more', key: `${id}+`, news }] : [];
  return [{ kind: 'meeting', key: id, news }, ...movies, ...more];
}

export function FeedScreen({ route }: ScreenProps<'Feed'>) {
  const [limit, setLimit] = useState(FEED_PAGE);
  const all = useNews(useMeetings(route.params?.within), limit);
  const rows = useMemo(
    () =>
      all?.flatMap(news =>
        rowsOf(news, all.length > 1 ? SHOWN_OF_EACH : Infinity),
      ),
    [all],
  );
  return (
    <PushedScreen title="Since last time">
      {!rows ? (
        <Loading text="Gathering the news…" />
      ) : rows.length === 0 ? (
        <EmptyState
          icon={Sparkles}
          title="No news yet"
          text="After each exchange, the movies that people have rated or changed their minds about are listed here."
        />
      ) : (
        <List
          data={rows}
          onEndReached={() => setLimit(all!.length + FEED_PAGE)}
          onEndReachedThreshold={2}
          getItemType={({ kind }) => kind}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => <FeedRow row={item} />}
        />
      )}
    </PushedScreen>
  );
}

function FeedRow({ row }: { row: Row }) {
  const navigation = useAppNavigation();
  const { session, peer, items } = row.news;
  switch (row.kind) {
    case 'meeting':
      return (
        <View style={styles.meeting}>
          <MeetingRow {...row.news} when={formatDay(session.startedAt)} />
        </View>
      );
    case 'movie':
      return <OpinionRow {...row.item} />;
    case 'more':
      return (
        <Button
          label={`See all ${formatCount(items.length)}`}
          spoken={`See all ${formatCount(items.length)} from ${nameOf(peer)}`}
          variant="plain"
          onPress={() => navigation.push('Feed', { within: session.id })}
        />
      );
  }
}

const styles = StyleSheet.create({
  meeting: { backgroundColor: palette.card },
});
