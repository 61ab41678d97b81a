import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { dayOf } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { viewingsOf, wasSeenBefore } from '../../library/diary';
import { MAX_NOTE_CHARS, seenMark, type Viewing } from '../../model/library';
import type { AppRoutes } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';
import { useFormExit } from '../common/useFormExit';
import { useMovie } from '../movie/useMovie';

export function useViewingForm({ movieId, viewingId }: AppRoutes['Viewing']) {
  const { data, library, ports } = useFoyer();
  const movie = useMovie(movieId);
  const today = dayOf(ports.clock.now());
  const [earlier] = useState(() => viewingsOf(data.get().diary, movie.id));
  const stored = earlier.find(({ id }) => id === viewingId);
  const [start] = useState(
    () => stored ?? { ...seenMark(movie.id), watchedOn: today },
  );
  const [edits, setEdits] = useState<Partial<Viewing>>({});

  /** Until the owner says, whether a new entry is a rewatch follows from its day. */
  function edited(by: Partial<Viewing>): Viewing {
    const { watchedOn } = { ...start, ...by };
    const rewatch = stored?.rewatch ?? wasSeenBefore(earlier, watchedOn);
    return { ...start, rewatch, ...by };
  }

  const viewing = edited(edits);
  const noteError =
    viewing.note.length > MAX_NOTE_CHARS
      ? `Use at most ${formatCount(MAX_NOTE_CHARS)} characters.`
      : null;
  const { setSaved, discardQuestion } = useFormExit(
    !isEqual(viewing, edited({})),
  );

  return {
    movie,
    viewing,
    isNew: !stored,
    today,
    noteError,
    discardQuestion,
    edit: (change: Partial<Viewing>) =>
      setEdits(before => ({ ...before, ...change })),
    save: () => noteError || library.saveViewing(movie, viewing).then(setSaved),
    remove: () => library.deleteViewing(movie, viewing).then(setSaved),
  };
}
