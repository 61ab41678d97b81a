import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Eye from 'lucide-react-native/icons/eye';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard, Section } from '../../components/Card';
import { Icon, type IconShape } from '../../components/Icon';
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
import { space } from '../../theme';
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
        <Inline style={styles.actions}>
          {viewings.every(({ watchedOn }) => watchedOn !== today) && (
            <Action
              label="Watched today"
              icon={CalendarCheck}
              onPress={() => library.logToday(movie)}
            />
          )}
          <Action label="Add to diary" icon={NotebookPen} onPress={open} />
          {viewings.length === 0 && !isRated && (
            <Action
              label="Seen it"
              icon={Eye}
              onPress={() => library.markSeen(movie)}
            />
          )}
        </Inline>
      </RowCard>
    </Section>
  );
}

function Action({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconShape;
  onPress: () => void;
}) {
  return (
    <Tappable label={label} onPress={() => onPress()} style={styles.action}>
      <Icon shape={icon} tone="soft" />
      <AppText variant="small" centered>
        {label}
      </AppText>
    </Tappable>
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

const styles = StyleSheet.create({
  actions: { gap: 0, flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.m,
  },
});
