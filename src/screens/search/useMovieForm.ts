import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import type { Movie } from '../../model/movie';
import {
  draftOfMovie,
  draftSchemaAt,
  withYearOutOfTitle,
  type DraftFacts,
  type MovieDraft,
} from '../../movies/movieDraft';
import { useAppNavigation, type AppRoutes } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';
import type { EditOutcome } from '../../stores/movieEdits';
import { useDiscardQuestion } from '../common/useDiscardQuestion';

/** The form's fields, its saving, and the questions that it may have to ask. */
export function useMovieForm(start: AppRoutes['MovieForm']) {
  const navigation = useAppNavigation();
  const { search, movies, ports } = useFoyer();
  const now = ports.clock.now();
  const [original] = useState(() =>
    'movieId' in start ? movies.resolver().get(start.movieId) : undefined,
  );
  // A correction is taken as typed, so that a title can end in its own year.
  const tidy = (typed: MovieDraft) =>
    original ? typed : withYearOutOfTitle(typed, now);
  const untouched = tidy(
    draftOfMovie(original ?? ('title' in start ? start : {})),
  );
  const [draft, setDraft] = useState(untouched);
  const [tried, setTried] = useState(false);
  const [outcome, setOutcome] = useState<EditOutcome | null>(null);
  const [isDeleted, setDeleted] = useState(false);
  const saving = useRef(false);
  const checked = draftSchemaAt(now).safeParse(tidy(draft));

  const movieId = outcome?.kind === 'open' ? outcome.movieId : null;
  const discardQuestion = useDiscardQuestion(
    !movieId && !isDeleted && !isEqual(draft, untouched),
  );
  useEffect(() => {
    if (isDeleted) {
      // Past the movie's own screen too.
      navigation.pop(2);
    } else if (movieId && original) {
      navigation.popTo('MovieDetail', { movieId });
    } else if (movieId) {
      navigation.replace('MovieDetail', { movieId });
    }
  }, [isDeleted, movieId, original, navigation]);

  async function submit(action: (facts: DraftFacts) => Promise<EditOutcome>) {
    setTried(true);
    if (checked.success && !saving.current) {
      saving.current = true;
      const result = await action(checked.data);
      saving.current = result.kind === 'open';
      setOutcome(result);
    }
  }

  return {
    correcting: original !== undefined,
    draft,
    edit: (change: Partial<MovieDraft>) =>
      setDraft(before => ({ ...before, ...change })),
    errors:
      tried && checked.error ? z.flattenError(checked.error).fieldErrors : {},
    save: () =>
      submit(facts =>
        original
          ? search.correctMovie(original, facts)
          : search.addMovie(facts),
      ),
    remove: () => original && search.deleteMovie(original).then(setDeleted),
    namesakeQuestion: outcome?.kind === 'ask' && {
      namesakes: outcome.namesakes,
      correcting: original !== undefined,
      onChoose: (movie: Movie) =>
        original
          ? submit(() =>
              search.joinMovies(original, movie, { isCorrection: true }),
            )
          : setOutcome({ kind: 'open', movieId: movie.id }),
      onKeepApart: () =>
        submit(facts =>
          original
            ? search.correctApart(original, facts)
            : search.addAnother(facts),
        ),
      onDismiss: () => setOutcome(null),
    },
    discardQuestion,
  };
}
