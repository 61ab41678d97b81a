import { uniqBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';
import { Button } from '../../components/Button';
import { RowSection } from '../../components/RowSection';
import { formatCount } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { nameOf } from '../../people/alias';
import { useMeetings } from '../common/useMeetings';
import { OpinionRow } from '../people/OpinionRow';
import { useNews } from './useNews';

const SHOWN = 5;

/** The first few movies that a session or a club night brought. */
export function NewsPreview({ within }: { within: string }) {
  const navigation = useAppNavigation();
  const meetings = useMeetings(within);
  const news = useNews(meetings) ?? [];
  const total = sumBy(news, ({ items }) => items.length);
  // Everyone's first comes before anyone's second.
  const inTurn = range(SHOWN).flatMap(rank =>
    news.flatMap(({ items, peer }) =>
      items[rank] ? { ...items[rank], peer } : [],
    ),
  );
  const rows = uniqBy(inTurn, ({ movieId }) => movieId)
    .slice(0, SHOWN)
    .map(({ peer, ...item }) => (
      <OpinionRow
        key={peer.peerId + item.movieId}
        {...item}
        by={meetings.length > 1 ? nameOf(peer) : undefined}
      />
    ));

  return (
    <RowSection title="New and changed" rows={rows}>
      {total > rows.length && (
        <Button
          label={`See all ${formatCount(total)}`}
          variant="plain"
          onPress={() => navigation.push('Feed', { within })}
        />
      )}
    </RowSection>
  );
}
