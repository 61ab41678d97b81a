import { union, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { GENRES } from '../../movies/movie';
import type { ScreenProps } from '../../navigation/routes';
import { Page, PushedScreen } from '../common/Screen';
import { DeleteMovie } from './DeleteMovie';
import { NamesakeDialog } from './NamesakeDialog';
import { useMovieForm } from './useMovieForm';

export function MovieFormScreen({ route }: ScreenProps<'MovieForm'>) {
  const {
    correcting,
    draft,
    edit,
    errors,
    save,
    remove,
    namesakeQuestion,
    discardQuestion,
  } = useMovieForm(route.params);
  // A peer or a file may have given a genre that is not one of ours.
  const [genres] = useState(() => union(GENRES, draft.genres));

  return (
    <PushedScreen
      title={correcting ? 'Correct this movie' : 'Add a movie'}
      footer={
        <Button
          label={correcting ? 'Save changes' : 'Add movie'}
          onPress={save}
        />
      }
    >
      <Page>
        <Stack gap="l">
          <TextField
            label="Title"
            value={draft.title}
            onChangeText={title => edit({ title })}
            error={errors.title?.[0]}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <TextField
            label="Year"
            value={draft.year}
            onChangeText={year => edit({ year })}
            error={errors.year?.[0]}
            hint="Phones match a movie by title and year."
            inputMode="numeric"
            maxLength={4}
          />
          <TextField
            label="Director (optional)"
            value={draft.director}
            onChangeText={director => edit({ director })}
            error={errors.director?.[0]}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <Stack gap="xs">
            <AppText variant="small" tone="soft">
              Genres (optional)
            </AppText>
            {errors.genres?.[0] && (
              <Announced tone="danger">{errors.genres[0]}</Announced>
            )}
            <Chips
              label="Genres"
              options={Object.fromEntries(genres.map(genre => [genre, genre]))}
              chosen={draft.genres}
              onChoose={genre => edit({ genres: xor(draft.genres, [genre]) })}
            />
          </Stack>
        </Stack>
        {'movieId' in route.params && (
          <DeleteMovie movieId={route.params.movieId} onDelete={remove} />
        )}
      </Page>
      {namesakeQuestion && <NamesakeDialog {...namesakeQuestion} />}
      {discardQuestion}
    </PushedScreen>
  );
}
