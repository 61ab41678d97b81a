import Eye from 'lucide-react-native/icons/eye';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import { useState } from 'react';
import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Dialog } from '../../components/Dialog';
import { StarPicker } from '../../components/StarPicker';
import { TickBox } from '../../components/TickBox';
import type { HiddenMovie, Movie } from '../../model/schemas';
import { useData, useFoyer } from '../../stores/hooks';
import { HIDING_REASONS } from './wording';

interface Props {
  movie: Movie;
  onClose: () => void;
}

/** It waits for Save, as the movie then leaves the list and a slip is hard to mend. */
export function RateDialog({ movie, onClose }: Props) {
  const { library } = useFoyer();
  const [stars, setStars] = useState(0);
  const [shared, setShared] = useState(
    useData(data => data.profile.defaultShare),
  );

  function save() {
    onClose();
    library.rate(movie, stars, shared);
  }

  return (
    <Dialog
      title={`Rate ${movie.title}`}
      confirm={{ label: 'Save', disabled: stars === 0, onPress: save }}
      onDismiss={onClose}
    >
      <StarPicker label="Your rating" stars={stars} onPick={setStars} />
      <TickBox label="Share with peers" ticked={shared} onChange={setShared} />
    </Dialog>
  );
}

export function HideDialog({ movie, onClose }: Props) {
  const { library } = useFoyer();

  function hide(reason: HiddenMovie['reason']) {
    onClose();
    library.hide(movie, reason);
  }

  return (
    <Dialog
      title={`Hide ${movie.title}?`}
      text="It stays out of your lists until you bring it back. Peers are never told."
      dismissLabel="Keep it"
      onDismiss={onClose}
    >
      <RowCard>
        <PressRow
          icon={Eye}
          label={HIDING_REASONS.seen}
          onPress={() => hide('seen')}
        />
        <PressRow
          icon={ThumbsDown}
          label={HIDING_REASONS.uninterested}
          onPress={() => hide('uninterested')}
        />
      </RowCard>
    </Dialog>
  );
}
