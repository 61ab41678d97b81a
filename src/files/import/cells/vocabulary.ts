/** The words that exports use for kinds of title and for genres, in several languages. */
import { uniq } from 'es-toolkit/array';
import { fold } from '../../../lib/text';
import { GENRES } from '../../../movies/movie';
import { sendableGenres } from './text';

/** The first that fits wins: "Video Game" is a game, and "Video" a movie. */
const KINDS = [
  ['podcast', /podcast/],
  ['episode', /episod|folge/],
  [
    'series',
    /seri|^(tv)?shows?$|^tv$|season|staffel|saison|stagione|temporada/,
  ],
  ['book', /book|manga|comic|novel|^livre|^libro|^buch/],
  ['game', /game|videospiel|gioco|^jeu|juego|jogo/],
  [
    'movie',
    /^$|movie|film|pelicula|feature|short|corto|court|curta|video|spe[cz]ial|documenta/,
  ],
] as const;

/** Undefined for a type that is not known. People also write a genre under "Type". */
export function kindOf(type: string) {
  const folded = fold(type);
  return genreByName.has(folded)
    ? 'movie'
    : KINDS.find(([, words]) => words.test(folded))?.[0];
}

export const isTypeWord = (cell: string) =>
  cell.length <= 20 && !genreByName.has(fold(cell)) && !!kindOf(cell);

const TYPE_IN_LINK = /\.\w+\/(tv|shows?|series?|serial|games?|books?)\//i;
const EPISODE_TITLE =
  /: ((Season|Series|Staffel|Saison|Temporada) \d+|Limited Series): |\bS\d\dE\d\d\b/;

/** The type that a site's link or a streaming service's title gives away, if any. */
export const typeImpliedBy = (link: string, title: string) =>
  TYPE_IN_LINK.exec(link)?.[1] ?? (EPISODE_TITLE.test(title) ? 'episode' : '');

const OTHER_NAMES: Partial<Record<(typeof GENRES)[number], string>> = {
  Action: 'azione accion acao',
  Adventure: 'avventura abenteuer aventure aventura',
  Animation: 'animazione animacion animacao',
  Biography: 'biografico biografie biographie biografia biographique',
  Comedy: 'commedia komodie comedie comedia',
  Crime: 'poliziesco crimine krimi policier criminalite crimen policial',
  Documentary: 'documentario dokumentarfilm documentaire documental',
  Drama: 'dramma drammatico drame',
  Family: 'famiglia perfamiglie familie famille familia children',
  Fantasy: 'fantastico fantastique fantasia',
  'Film-Noir': 'noir cinenegro',
  History: 'storia storico geschichte histoire historique historia',
  Horror: 'orrore horreur terror',
  Music: 'musica musik musique',
  Musical: 'comediemusicale',
  Mystery: 'mistero giallo mystere misterio',
  Romance: 'romantico sentimentale romanze romantik romantique',
  'Sci-Fi': 'sciencefiction fantascienza cienciaficcion ficcaocientifica',
  Sport: 'sportivo deporte esporte',
  Thriller: 'suspense',
  War: 'guerra krieg guerre belico',
};

const genreByName = new Map(
  GENRES.flatMap(genre =>
    [fold(genre), ...(OTHER_NAMES[genre]?.split(' ') ?? [])].map(
      name => [name, genre] as const,
    ),
  ),
);

/** Under the catalogue's names where it has one, so that recommendations can use them. */
export const readGenres = (cell: string) =>
  sendableGenres(
    uniq(cell.split(/[,|;/]/).map(name => genreByName.get(fold(name)) ?? name)),
  );
