import Bookmark from 'lucide-react-native/icons/bookmark';
import Eye from 'lucide-react-native/icons/eye';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Poster } from '../../components/poster/Poster';
import { Inline } from '../../components/Stack';
import { Stars } from '../../components/Stars';
import { Tag } from '../../components/Tag';
import { isUncatalogued } from '../../files/import/effects';
import type { FileRow } from '../../files/import/fileRow';
import type { Entry } from '../../files/import/plan';
import { formatDay } from '../../lib/dates';
import { dotted, spokenStars } from '../../lib/text';

function seenWording(rows: FileRow[], isRated: boolean) {
  const days = rows.flatMap(({ watchedOn }) => watchedOn ?? []);
  if (days.length > 0) {
    return days.length > 1 ? `Seen ${days.length} times` : formatDay(days[0]!);
  }
  return !isRated && rows.some(({ list }) => list === 'seen') && 'Seen';
}

/** One of a file's movies, and what would become of it. */
export function EntryRow({
  entry,
  onAsk,
}: {
  entry: Entry;
  onAsk: (entry: Entry) => void;
}) {
  const { match, outcome, remark, rival } = entry;
  const { row, rows, movie } = match;
  const isOut = outcome === 'skipped';
  const seen = seenWording(rows, row.stars !== null);
  const tags = [
    seen && { icon: Eye, text: seen },
    rows.some(({ note }) => note) && { icon: NotebookPen, text: 'Note' },
    rows.some(({ list }) => list === 'watchlist') && {
      icon: Bookmark,
      text: 'Watchlist',
    },
    isUncatalogued(entry) && { text: 'Not in the catalogue' },
  ].flatMap(tag => (tag && !isOut ? tag : []));
  const prompt =
    outcome === 'doubtful'
      ? 'Choose'
      : (rival || match.options.length > 0 || (isOut && !row.flaw)) && 'Change';
  return (
    <ListRow
      picture={!isOut && <Poster movie={movie} width={44} />}
      title={movie.title || 'No title'}
      detail={dotted(movie.year, movie.director)}
      spoken={dotted(
        row.stars && spokenStars(row.stars),
        ...tags.map(({ text }) => text),
        remark,
        prompt,
      )}
      onPress={row.flaw ? undefined : () => onAsk(entry)}
    >
      {!isOut && (
        <Inline wrap gap="xs">
          {row.stars !== null && <Stars stars={row.stars} />}
          {tags.map(tag => (
            <Tag key={tag.text} {...tag} />
          ))}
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
