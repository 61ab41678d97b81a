import { format } from 'date-fns/format';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Poster } from '../../components/poster/Poster';
import { Inline, Stack } from '../../components/Stack';
import { StarShapes } from '../../components/Stars';
import { useLargeText } from '../../components/useLargeText';
import { instantOf } from '../../lib/dates';
import { cleanText, spokenList, spokenStars } from '../../lib/text';
import type { Viewing } from '../../model/library';
import type { Movie } from '../../model/movie';
import { useAppNavigation } from '../../navigation/routes';
import { useData } from '../../stores/hooks';
import { excerptOf, spokenViewing } from './wording';

export const DiaryRow = memo(function DiaryRowOf({
  movie,
  viewing,
}: {
  movie: Movie;
  viewing: Viewing;
}) {
  const navigation = useAppNavigation();
  const largeText = useLargeText();
  const movieId = movie.id;
  const stars = useData(data => data.ratings.get(movieId)?.stars);
  const { id: viewingId, watchedOn, rewatch, note } = viewing;
  return (
    <ListRow
      picture={
        <>
          {!!watchedOn && <DayStamp day={watchedOn} />}
          {!largeText && <Poster movie={movie} width={44} />}
        </>
      }
      title={movie.title}
      spoken={spokenList(
        movie.year,
        stars && spokenStars(stars),
        spokenViewing(viewing),
      )}
      onPress={() => navigation.navigate('MovieDetail', { movieId })}
      trailing={
        <IconButton
          icon={Pencil}
          tone="quiet"
          label={`Edit entry for ${movie.title}`}
          onPress={() => navigation.navigate('Viewing', { movieId, viewingId })}
        />
      }
    >
      <Inline wrap>
        {!!movie.year && (
          <AppText variant="small" tone="soft">
            {movie.year}
          </AppText>
        )}
        {!!stars && <StarShapes stars={stars} size={15} />}
        {rewatch && <Icon shape={Repeat} tone="soft" size={14} />}
      </Inline>
      {note !== '' && (
        <AppText variant="small" tone="quiet" numberOfLines={2}>
          {cleanText(excerptOf(note))}
        </AppText>
      )}
    </ListRow>
  );
});

function DayStamp({ day }: { day: string }) {
  return (
    <Stack>
      <AppText variant="display" maxFontSizeMultiplier={1.2} centered>
        {day.slice(-2)}
      </AppText>
      <AppText variant="tiny" tone="quiet" maxFontSizeMultiplier={1.3} centered>
        {format(instantOf(day), 'EEE')}
      </AppText>
    </Stack>
  );
}
