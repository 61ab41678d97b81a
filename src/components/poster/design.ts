import type { Movie } from '../../model/movie';
import { ANY_GENRE, GENRE_STYLES } from './genreStyles';
import { inksFor, MOODS } from './inks';
import { diceFor } from './layers';
import * as motifs from './motifs';
import { motifNamedIn } from './titleCues';

const TITLE_INKS = [
  { band: 'dark', type: 'paper' },
  { band: 'paper', type: 'dark' },
] as const;

/** Uses only what peers send, so that a movie looks the same on every phone. */
export function designPoster({
  id,
  title,
  year,
  genres,
}: Pick<Movie, 'id' | 'title' | 'year' | 'genres'>) {
  const dice = diceFor(id);
  const [first = ANY_GENRE, second = first] = genres.flatMap(
    genre => GENRE_STYLES.get(genre) ?? [],
  );
  // Drama says little about a movie, so a genre after it gets an equal chance.
  const style = genres[0] === 'Drama' ? dice.pick([first, second]) : first;
  return {
    inks: inksFor(MOODS[style.mood], year, dice),
    mirrored: dice.pick([true, false]),
    titleInks: dice.pick(TITLE_INKS),
    layers: motifs[motifNamedIn(title) ?? dice.pick(style.motifs)](dice),
  };
}
