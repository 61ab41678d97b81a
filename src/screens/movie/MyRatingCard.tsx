import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard, Section } from '../../components/Card';
import { PressRow, SwitchRow } from '../../components/CardRows';
import { Stack } from '../../components/Stack';
import { StarPicker } from '../../components/StarPicker';
import type { Movie } from '../../model/movie';
import { formatDay } from '../../lib/dates';
import { dotted, spokenStars } from '../../lib/text';
import { useData, useFoyer } from '../../stores/hooks';
import { space } from '../../theme';
import { useShareChoice } from '../common/useShareChoice';

export function MyRatingCard({ movie }: { movie: Movie }) {
  const { library } = useFoyer();
  const rating = useData(data => data.ratings.get(movie.id));
  const { willShare, choice, choose } = useShareChoice(movie.id);
  const shared = rating?.shared ?? willShare;
  return (
    <Section title="Your rating">
      <RowCard>
        <Stack gap="xs" style={styles.stars}>
          <StarPicker
            label="Your rating"
            stars={rating?.stars}
            onPick={stars => library.rate(movie, stars, choice)}
          />
          <AppText variant="small" tone="soft" centered>
            {rating
              ? dotted(
                  spokenStars(rating.stars),
                  rating.ratedAt !== null && formatDay(rating.ratedAt),
                )
              : 'Tap or slide to rate'}
          </AppText>
        </Stack>
        <SwitchRow
          label="Share this rating"
          detail={shared ? 'Sent when you exchange' : 'Never leaves this phone'}
          on={shared}
          onChange={on =>
            rating ? library.setShared([movie.id], on) : choose(on)
          }
        />
        {rating && (
          <PressRow
            label="Delete my rating"
            icon={Trash}
            tone="danger"
            onPress={() => library.deleteRating(movie.id)}
          />
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({ stars: { paddingVertical: space.m } });
