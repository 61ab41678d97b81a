import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Stars } from '../../components/Stars';
import { Tappable } from '../../components/Tappable';
import type { MyRating } from '../../model/library';
import type { Movie } from '../../model/movie';
import { spokenStars } from '../../lib/text';
import { useData, useFoyer } from '../../stores/hooks';
import { MovieLink } from '../common/MovieLink';

export const RatingRow = memo(function RatingRowOf({
  movie,
  listed,
}: {
  movie: Movie;
  /** The rating when the list was last sorted, which can be a moment ago. */
  listed: MyRating;
}) {
  const { library } = useFoyer();
  const { stars, shared } =
    useData(data => data.ratings.get(movie.id)) ?? listed;
  const tone = shared ? 'gold' : 'quiet';
  return (
    <MovieLink
      movie={movie}
      spoken={spokenStars(stars)}
      trailing={
        <Tappable
          role="switch"
          label={`Share ${movie.title}`}
          aria-checked={shared}
          onPress={() => library.setShared([movie.id], !shared)}
          style={styles.toggle}
        >
          <Icon shape={shared ? Radio : Lock} tone={tone} size={18} />
          <AppText variant="tiny" tone={tone} maxFontSizeMultiplier={1.3}>
            {shared ? 'Shared' : 'Private'}
          </AppText>
        </Tappable>
      }
    >
      <Stars stars={stars} />
    </MovieLink>
  );
});

const styles = StyleSheet.create({
  toggle: { minWidth: 56, minHeight: 56, alignItems: 'center', gap: 2 },
});
