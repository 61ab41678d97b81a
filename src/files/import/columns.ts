import { mapValues } from 'es-toolkit/object';
import { fold } from '../../lib/text';

/** Each column's headings, folded. An earlier one is preferred. */
const HEADINGS = mapValues(
  {
    title:
      'title movietitle filmtitle moviename filmname movie film name movies films titel filmtitel titre titulo titolo pelicula filme',
    originalTitle: 'originaltitle originaltitel',
    year: 'year releaseyear yearreleased yearofrelease jahr annee ano anno jaar released releasedate',
    imdbId: 'const tconst imdbid',
    link: 'imdburl imdblink url link imdb id',
    uri: 'letterboxduri',
    ownRating: 'yourrating yourated myrating myscore mystars personalrating',
    rating:
      'userrating rating ratings stars starrating score bewertung sterne voto valutazione nota puntuacion etoiles',
    ratedOn:
      'daterated ratedon ratedat rateddate ratingdate watcheddate datewatched watchedon watchedat dateseen seenon screeningdate gesehenam',
    watched: 'watched seen',
    rater: 'ratedby rater reviewer member user username userid person who name',
    loggedOn: 'date created dateadded added timestamp datum fecha data',
    type: 'titletype type mediatype',
    genres: 'genres genre',
    director: 'directors director regie regisseur realisateur regista',
    position: 'position',
    crowdRating: 'averagerating',
  },
  headings => headings.split(' '),
);

export type Column = keyof typeof HEADINGS;
export type Columns = Record<Column, number | undefined>;

/** Remarks that make it another column: "Rating (IMDb)", "Year (watched)". */
const QUALIFIED =
  /(rating|score)\s*[([](imdb|tmdb|average|avg)\b|(year|date)\s*[([](watched|seen)\b/i;

/** Without any other remark or scale: "Rating (1-10)", "Score /5", "Rating10". */
function headingOf(cell: string) {
  const text = cell.slice(0, 80);
  return fold(QUALIFIED.test(text) ? text : text.replace(/[([].*/, '')).replace(
    /(outof)?\d+$/,
    '',
  );
}

/** Where each column could be, likeliest first. */
export function placesOf(header: string[]): Record<Column, number[]> {
  const found = header.map(headingOf);
  return mapValues(HEADINGS, headings =>
    headings
      .filter(heading => found.includes(heading))
      .flatMap(heading =>
        found.flatMap((one, at) => (one === heading ? at : [])),
      ),
  );
}

export const columnsOf = (header: string[]): Columns =>
  mapValues(placesOf(header), places => places[0]);

/** How many columns a row names. Zero unless one of them tells the movie. */
export function headerScore(row: string[]): number {
  const columns = columnsOf(row);
  return (columns.title ?? columns.originalTitle ?? columns.imdbId) ===
    undefined
    ? 0
    : Object.values(columns).filter(at => at !== undefined).length;
}
