import Eye from 'lucide-react-native/icons/eye';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import { useState } from 'react';
import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Dialog } from '../../components/Dialog';
import { StarPicker } from '../../components/StarPicker';
import { TickBox } from '../../components/TickBox';
import type { Movie } from '../../model/movie';
import { useFoyer } from '../../stores/hooks';
import { useShareChoice } from '../common/useShareChoice';

interface Props {
  movie: Movie;
  onClose: () => void;
}

/** It waits for Save, as the movie then leaves the list and a slip is hard to mend. */
export function RateDialog({ movie, onClose }: Props) {
  const { library } = useFoyer();
  const [stars, setStars] = useState(0);
  const { willShare, choice, choose } = useShareChoice(movie.id);

  function save() {
    onClose();
    library.rate(movie, stars, choice);
  }

  return (
    <Dialog
      title={`Rate ${movie.title}`}
      confirm={{ label: 'Save', disabled: stars === 0, onPress: save }}
      onDismiss={onClose}
    >
      <StarPicker label="Your rating" stars={stars} onPick={setStars} />
      <TickBox label="Share this rating" ticked={willShare} onChange={choose} />
    </Dialog>
  );
}

export function HideDialog({ movie, onClose }: Props) {
  const { library } = useFoyer();

  function choose(action: (movie: Movie) => void) {
    onClose();
    action(movie);
  }

  return (
    <Dialog
      title={`Hide ${movie.title}?`}
      text="It stays out of your lists until you bring it back. Nobody is told."
      dismissLabel="Keep it"
      onDismiss={onClose}
    >
      <RowCard>
        <PressRow
          icon={Eye}
          label="Seen it"
          onPress={() => choose(library.markSeen)}
        />
        <PressRow
          icon={ThumbsDown}
          label="Not interested"
          onPress={() => choose(library.hide)}
        />
      </RowCard>
    </Dialog>
  );
}
