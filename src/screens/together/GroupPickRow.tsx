import Ban from 'lucide-react-native/icons/ban';
import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Stack';
import { dotted } from '../../lib/text';
import type { GroupPick } from '../../recommend/together';
import { useData, useFoyer } from '../../stores/hooks';
import { MovieLink } from '../common/MovieLink';
import { formatRuntime } from '../common/movieWords';
import { ScoreMark, spokenScore, starScore } from '../common/ScoreMark';

const CAPTIONS = { leastHappy: 'or better', average: 'on average' };

export function GroupPickRow({ movie, score, seenBy, reason }: GroupPick) {
  const { state, veto, toggleShortlisted } = useFoyer().together;
  const mark = starScore(
    score,
    useStore(state, ({ aim }) => CAPTIONS[aim]),
  );
  const listed = useStore(state, now => now.shortlist.includes(movie.id));
  const saved = useData(data => data.watchlist.has(movie.id));
  const notes = dotted(
    seenBy > 0 && `seen by ${seenBy}`,
    saved && 'on watchlist',
  );
  return (
    <MovieLink
      movie={movie}
      detail={dotted(movie.year, formatRuntime(movie.runtime), movie.director)}
      spoken={dotted(spokenScore(mark), notes, reason)}
      trailing={
        <Stack>
          <IconButton
            icon={listed ? ListCheck : ListPlus}
            tone={listed ? 'gold' : 'soft'}
            label={
              listed
                ? `Take ${movie.title} off the shortlist`
                : `Shortlist ${movie.title}`
            }
            onPress={() => toggleShortlisted(movie.id)}
          />
          <IconButton
            icon={Ban}
            tone="quiet"
            label={`Veto ${movie.title}`}
            onPress={() => veto(movie)}
          />
        </Stack>
      }
    >
      <Inline wrap style={styles.marks}>
        <ScoreMark {...mark} />
        <AppText variant="tiny" tone="quiet">
          {notes}
        </AppText>
      </Inline>
      <AppText variant="small" tone="soft">
        {reason}
      </AppText>
    </MovieLink>
  );
}

const styles = StyleSheet.create({ marks: { rowGap: 0 } });
