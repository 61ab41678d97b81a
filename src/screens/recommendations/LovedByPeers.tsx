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

  function fondestOf({ id }: Movie) {
    const [fondest] = peerOpinions(data, id);
    return fondest ? `${fondest.stars} from ${nameOf(fondest.peer)}` : '';
  }

  return (
    <Stack padded style={styles.strip}>
      <PosterStrip
        title="Loved by people you met"
        movies={movies}
        captionOf={fondestOf}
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
