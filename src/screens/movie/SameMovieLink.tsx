import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { useAppNavigation } from '../../navigation/routes';

/** For a movie outside the catalogue, which may be in it under another name. */
export function SameMovieLink({ movieId }: { movieId: string }) {
  const navigation = useAppNavigation();
  return (
    <RowCard>
      <PressRow
        label="Same movie as…"
        detail="This one is not in the catalogue. It may be there under another title or year."
        onPress={() => navigation.navigate('SameMovie', { movieId })}
      />
    </RowCard>
  );
}
