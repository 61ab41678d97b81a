import { uniq } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { finish } from '../finish';
import {
  isGarbled,
  plainNumber,
  readMovie,
} from '../../src/files/import/cells/movieFacts';
import { quoted } from '../../src/files/fileError';
import { readGenres } from '../../src/files/import/cells/vocabulary';
import type { Labels } from '../../src/model/labels';
import type { Movie } from '../../src/model/movie';
import { copyOf, listOf, rowsBy, type Rows } from '../../src/lib/rows';
import { partialMovie } from '../../src/movies/movie';
import { deriveId, isImdbId, titleKey } from '../../src/movies/movieId';
import { namesakes } from '../../src/movies/titleIndex';
import { filmSchema } from './film';
import type { Cells, SheetRow } from './sheet';

/** A name can hold a comma, so commas separate only where nothing else does. */
const listIn = (cell: string) =>
  uniq(
    cell
      .split(/[|;]/.test(cell) ? /\s*[|;]\s*/ : /\s*,(?! ?[JS]r\b)\s*/)
      .filter(Boolean),
  );

const numberIn = (cell: string) => Number(cell.replace(',', '.'));

const UNRATED = {
  type: '',
  rating: '',
  ratedOn: '',
  addedOn: '',
  watchedOn: '',
  list: null,
};

/** What a row says. An empty cell says nothing. */
function factsIn(cells: Cells) {
  // A number under a plain "id" heading is the list's own, not IMDb's.
  const imdbId = cells.id || (/\btt\d/i.test(cells.link) ? cells.link : '');
  const { id, year } = readMovie(
    { title: cells.title, year: cells.year, imdbId, ...UNRATED },
    [],
  );
  const optional = {
    originalTitle:
      cells.originalTitle === cells.title ? null : cells.originalTitle,
    language: cells.language.toLowerCase(),
    genres: readGenres(cells.genres),
    director: listIn(cells.director).join(', '),
    actors: listIn(cells.actors),
    plot: cells.plot,
    // Titles hold commas and semicolons.
    otherTitles: uniq(cells.otherTitles.split(/\s*\|\s*/).filter(Boolean)),
    countries: listIn(cells.countries.toUpperCase()),
    runtime: numberIn(cells.runtime.replace(/\s*min(ute)?s?\.?$/i, '')),
    acclaim: numberIn(cells.acclaim),
    popularity: numberIn(cells.popularity),
    axes: plainNumber(cells.axes),
    audiences: listIn(cells.audiences.toLowerCase()) as Labels['audiences'],
    tags: listIn(cells.tags.toLowerCase()) as Labels['tags'],
    posterUrl: cells.posterUrl,
  };
  return {
    ...pickBy(optional, (_, name) => cells[name] !== ''),
    id: isImdbId(id) ? id : imdbId || deriveId(cells.title, year),
    title: cells.title,
    year,
  };
}

type Facts = ReturnType<typeof factsIn>;

function filmsMeantBy({ id, title, year }: Facts, films: Rows<Movie>) {
  const byId = films.get(id);
  return byId
    ? [byId]
    : finish(namesakes(films, title, year)).filter(
        film => !isImdbId(id) || !isImdbId(film.id),
      );
}

function faultsOf(film: Movie, cells: Cells): string[] {
  const garbled = Object.values(cells).find(isGarbled);
  if (garbled) {
    return [
      `${quoted(garbled)} has lost letters; save the file as UTF-8, or give --encoding`,
    ];
  }
  const issues = filmSchema.safeParse(film).error?.issues ?? [];
  return uniq(
    issues.map(({ path, message }) => {
      const name = path[0] as keyof Cells;
      return [name, cells[name] && quoted(cells[name]), message]
        .filter(Boolean)
        .join(' ');
    }),
  );
}

/** A wrong id would silently join two films. */
function doubtsAbout(facts: Facts, [known, ...others]: Movie[]): string[] {
  if (others.length > 0) {
    return ['several films have this title and year, so it needs an IMDb id'];
  }
  const titles = [known?.title, known?.originalTitle].flatMap(title =>
    title ? titleKey(title) : [],
  );
  return known &&
    known.year !== facts.year &&
    !titles.includes(titleKey(facts.title))
    ? [`${known.id} is the id of ${known.title} (${known.year})`]
    : [];
}

/** A row updates the film with its id, or else with its title and year, or else is new. */
export function mergeRows(catalogue: Movie[], rows: SheetRow[]) {
  const before = rowsBy(catalogue, 'id');
  const after = copyOf(before);
  const firstLines = new Map<string, number>();

  function merge({ line, cells }: SheetRow): string[] {
    const facts = factsIn(cells);
    const meant = filmsMeantBy(facts, before);
    const key = meant[0]?.id ?? facts.id;
    const film = {
      ...partialMovie(facts),
      popularity: 1,
      ...meant[0],
      ...facts,
      id: isImdbId(key) ? key : facts.id,
    };
    const firstLine = firstLines.get(key);
    if (firstLine && !isEqual(after.get(key), film)) {
      return [`line ${firstLine} gives other facts for the same film`];
    }
    firstLines.set(key, firstLine ?? line);
    after.set(key, film);
    return [...faultsOf(film, cells), ...doubtsAbout(facts, meant)];
  }

  const problems = rows.flatMap(row =>
    (row.fault ? [row.fault] : merge(row)).map(
      fault => `Line ${row.line}: ${fault}.`,
    ),
  );
  return {
    problems,
    films: listOf(after),
    added: after.size - before.size,
    updated: catalogue.filter(film => !isEqual(film, after.get(film.id)))
      .length,
  };
}
