import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Dialog } from '../../components/Dialog';
import type { Choice, Entry } from '../../files/import/plan';
import { dotted, spokenStars } from '../../lib/text';
import { useFoyer, useResolver } from '../../stores/hooks';

/** Asks which movie a row is about, or whose stars stand. */
export function ChoiceDialog({
  entry: { match, remark, rival },
  onClose,
}: {
  entry: Entry;
  onClose: () => void;
}) {
  const { imports } = useFoyer();
  const index = useResolver();
  const { row, options } = match;
  const choose = (choice: Choice) => () => {
    onClose();
    imports.choose(row.key, choice);
  };

  return (
    <Dialog
      title={dotted(row.movie.title, row.movie.year)}
      text={remark}
      dismissLabel="Not now"
      onDismiss={onClose}
    >
      <RowCard>
        {rival && (
          <PressRow
            label={`Keep my ${spokenStars(rival.stars)}`}
            onPress={choose({ stars: 'mine' })}
          />
        )}
        {rival && (
          <PressRow
            label={`Use the file's ${spokenStars(row.stars!)}`}
            onPress={choose({ stars: 'file' })}
          />
        )}
        {options
          .filter(movie => !rival || movie.id !== rival.movieId)
          .map(movie => (
            <PressRow
              key={movie.id}
              label={index.find(movie.id) ? movie.title : 'Keep as written'}
              detail={
                index.find(movie.id)
                  ? dotted(movie.year, movie.director)
                  : 'Adds it as a new movie'
              }
              icon={
                !match.doubt && !row.flaw && movie === match.movie
                  ? Check
                  : undefined
              }
              onPress={choose({ movie })}
            />
          ))}
        {!rival && (
          <PressRow
            label="Leave it out"
            icon={X}
            onPress={choose({ movie: null })}
          />
        )}
      </RowCard>
    </Dialog>
  );
}
