import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Stack';
import type { Movie } from '../../model/movie';
import { nameOf } from '../../people/alias';
import { peerOpinions } from '../../people/peerOpinions';
import { useCollections } from '../../stores/hooks';
import { palette } from '../../theme';
import { PosterStrip } from '../common/PosterStrip';

export function LovedByPeers({ movies }: { movies: Movie[] }) {
  const data = useCollections('peers', 'peerRatings');

  function highestRatingOf({ id }: Movie) {
    const [highest] = peerOpinions(data, id);
    return highest ? `${highest.stars} from ${nameOf(highest.peer)}` : '';
  }

  return (
    <Stack padded style={styles.strip}>
      <PosterStrip
        title="Loved by people you met"
        movies={movies}
        captionOf={highestRatingOf}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: {
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.row,
  },
});
