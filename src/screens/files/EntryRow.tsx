import Bookmark from 'lucide-react-native/icons/bookmark';
import Eye from 'lucide-react-native/icons/eye';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Poster } from '../../components/poster/Poster';
import { Inline } from '../../components/Stack';
import { Stars } from '../../components/Stars';
import { Tag } from '../../components/Tag';
import type { Entry } from '../../files/import/plan';
import { dotted, spokenStars } from '../../lib/text';

/** One row of a file, and what would become of it. */
export function EntryRow({
  entry,
  onAsk,
}: {
  entry: Entry;
  onAsk: (entry: Entry) => void;
}) {
  const { match, outcome, remark, rival } = entry;
  const { row, movie } = match;
  const prompt =
    (rival || match.options.length > 0) &&
    (outcome === 'doubtful' ? 'Choose' : 'Change');
  return (
    <ListRow
      picture={outcome !== 'skipped' && <Poster movie={movie} width={44} />}
      title={movie.title || 'No title'}
      detail={dotted(movie.year, movie.director)}
      spoken={dotted(row.stars && spokenStars(row.stars), remark, prompt)}
      onPress={prompt ? () => onAsk(entry) : undefined}
    >
      {outcome !== 'skipped' && (
        <Inline wrap>
          {row.stars !== null && <Stars stars={row.stars} />}
          {row.list === 'watchlist' && <Tag icon={Bookmark} text="Watchlist" />}
          {row.list === 'seen' && row.stars === null && (
            <Tag icon={Eye} text="Seen" />
          )}
        </Inline>
      )}
      {!!(remark || prompt) && (
        <AppText variant="small" tone="quiet">
          {remark && `${remark} `}
          <AppText variant="small" tone="gold">
            {prompt}
          </AppText>
        </AppText>
      )}
    </ListRow>
  );
}
