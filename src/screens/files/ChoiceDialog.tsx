import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Dialog } from '../../components/Dialog';
import type { Choice } from '../../files/import/answers';
import type { Entry } from '../../files/import/plan';
import { dotted, spokenStars } from '../../lib/text';
import { useFoyer, useResolver } from '../../stores/hooks';

/** Asks which movie the file means, or whose stars stand. */
export function ChoiceDialog({
  entry: { match, outcome, remark, rival },
  onSearch,
  onClose,
}: {
  entry: Entry;
  onSearch: () => void;
  onClose: () => void;
}) {
  const { imports } = useFoyer();
  const known = useResolver();
  const { row, options } = match;
  const chosen = !match.doubt && outcome !== 'skipped' && match.movie.id;
  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };
  const choose = (choice: Choice) =>
    closeAnd(() => imports.choose(row.key, choice));

  return (
    <Dialog
      title={dotted(row.movie.title || match.movie.title, row.movie.year)}
      text={remark}
      dismissLabel="Not now"
      onDismiss={onClose}
    >
      {rival && (
        <RowCard>
          <PressRow
            label={`Keep my ${spokenStars(rival.stars)}`}
            onPress={choose({ stars: 'mine' })}
          />
          <PressRow
            label={`Use the file's ${spokenStars(row.stars!)}`}
            onPress={choose({ stars: 'file' })}
          />
        </RowCard>
      )}
      <RowCard>
        {options
          .filter(movie => movie.id !== rival?.movieId)
          .map(movie => (
            <PressRow
              key={movie.id}
              {...(known.find(movie.id)
                ? {
                    label: movie.title,
                    detail: dotted(movie.year, movie.director),
                  }
                : {
                    label: 'Add as written',
                    detail: 'As a movie outside the catalogue',
                    icon: Plus,
                  })}
              {...(movie.id === chosen && { icon: Check, tone: 'gold' })}
              onPress={choose({ movie })}
            />
          ))}
        <PressRow
          label="Search for it"
          icon={Search}
          onPress={closeAnd(onSearch)}
        />
        <PressRow
          label="Leave it out"
          icon={X}
          onPress={choose({ movie: null })}
        />
      </RowCard>
    </Dialog>
  );
}
