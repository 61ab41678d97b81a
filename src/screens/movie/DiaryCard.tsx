import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { RowCard, Section } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Icon } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { useFirstFew } from '../../components/useFirstFew';
import { dayOf, formatDay } from '../../lib/dates';
import { viewingsOf } from '../../library/diary';
import type { Viewing } from '../../model/library';
import type { Movie } from '../../model/movie';
import { useAppNavigation } from '../../navigation/routes';
import { useData, useFoyer } from '../../stores/hooks';
import { excerptOf, spokenViewing } from '../diary/wording';

export function DiaryCard({ movie }: { movie: Movie }) {
  const navigation = useAppNavigation();
  const { library, ports } = useFoyer();
  const diary = useData(data => data.diary);
  const isRated = useData(data => data.ratings.has(movie.id));
  const viewings = useMemo(
    () => viewingsOf(diary, movie.id),
    [diary, movie.id],
  );
  const { shown, more } = useFirstFew(viewings, 'Your diary');
  const today = dayOf(ports.clock.now());
  const open = (viewingId?: string) =>
    navigation.navigate('Viewing', { movieId: movie.id, viewingId });

  return (
    <Section title="Your diary">
      <RowCard>
        {shown.map(viewing => (
          <ViewingRow
            key={viewing.id}
            viewing={viewing}
            onPress={() => open(viewing.id)}
          />
        ))}
        {more}
        {viewings.every(({ watchedOn }) => watchedOn !== today) && (
          <PressRow
            label="Watched today"
            icon={CalendarCheck}
            onPress={() => library.logToday(movie)}
          />
        )}
        <PressRow
          label="Log a viewing"
          detail="Any day, with a private note"
          onPress={open}
        />
        {viewings.length === 0 && !isRated && (
          <PressRow
            label="Mark as seen"
            icon={Eye}
            onPress={() => library.markSeen(movie)}
          />
        )}
      </RowCard>
    </Section>
  );
}

function ViewingRow({
  viewing,
  onPress,
}: {
  viewing: Viewing;
  onPress: () => void;
}) {
  const { watchedOn, rewatch, note } = viewing;
  return (
    <Tappable label={spokenViewing(viewing)} onPress={onPress}>
      <Stack gap="s" padded>
        <Inline>
          <Inline wrap fill>
            <AppText variant="strong">
              {watchedOn ? formatDay(watchedOn) : 'Seen, no date'}
            </AppText>
            {rewatch && <Tag text="Rewatch" icon={Repeat} />}
          </Inline>
          <Icon shape={Pencil} tone="quiet" size={18} />
        </Inline>
        {note !== '' && (
          <AppText variant="small" tone="soft" numberOfLines={8}>
            {excerptOf(note)}
          </AppText>
        )}
      </Stack>
    </Tappable>
  );
}
