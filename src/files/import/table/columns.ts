/** The headings that are known on sight. Any other column is told by its values, or asked about. */
import { uniq } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { fold } from '../../../lib/text';

/** Each column's headings, folded. An earlier one is preferred. */
const HEADINGS = mapValues(
  {
    title:
      'title movietitle filmtitle moviename filmname primarytitle titlename englishtitle movie film name movies films titel filmtitel titre titulo titolo pelicula filme',
    originalTitle: 'originaltitle originaltitel titreoriginal titulooriginal',
    year: 'year releaseyear yearreleased yearofrelease movieyear filmyear jahr annee ano anno jaar released releasedate',
    imdbId: 'const tconst imdbid',
    link: 'letterboxduri imdburl imdblink url link imdb id',
    foyerId: 'foyerid',
    ownRating:
      'yourrating yourated yourscore myrating myscore mystars personalrating',
    rating:
      'userrating rating ratings stars starrating score bewertung sterne voto valutazione puntuacion etoiles',
    // Also a member's name, or a comment.
    maybeRating: 'mark grade note nota',
    ratedOn: 'daterated ratedon ratedat rateddate ratingdate userratedat',
    loggedOn:
      'date created createdat dateadded added addedat listedat timestamp datum fecha data',
    watchedOn:
      'watcheddate datewatched watchdate watchedon watchedat lastwatched lastwatchedat dateseen seenon viewedat dateviewed viewingdate screeningdate enddate gesehenam',
    watched: 'watched seen checked',
    status: 'status watchstatus',
    wanted: 'watchlist towatch',
    rewatch: 'rewatch',
    note: 'review myreview minireview notes note comment comments memo thoughts',
    rater:
      'ratedby rater reviewer member user username userid profilename person who name emailaddress',
    type: 'titletype mediatype type kind',
    episode: 'seasonnumber episodenumber',
    genres: 'genres genre',
    director: 'directors director regie regisseur realisateur regista',
    position: 'position',
  },
  headings => headings.split(' '),
);

export type Heading = keyof typeof HEADINGS;

const KNOWN = new Set(Object.values(HEADINGS).flat());
const NAMES_THE_MOVIE = new Set(
  HEADINGS.title.concat(HEADINGS.originalTitle, HEADINGS.imdbId),
);

/** Remarks that make it another column: "Rating (IMDb)", "Year (watched)". */
const QUALIFIED =
  /(rating|score)\s*[([](imdb|tmdb|average|avg)\b|(year|date)\s*[([](watched|seen)\b/i;

/** Without any other remark or scale: "Rating (1-10)", "Score /5", "Rating10". */
export function headingOf(cell: string) {
  const text = cell.slice(0, 80);
  return fold(QUALIFIED.test(text) ? text : text.replace(/[([].*/, '')).replace(
    /(outof|sur|[01](to)?)?(5|10|20|100)$/,
    '',
  );
}

/** Where each column could be, likeliest first. */
export function placesOf(header: string[]): Record<Heading, number[]> {
  const found = header.map(headingOf);
  return mapValues(HEADINGS, headings =>
    headings
      .filter(heading => found.includes(heading))
      .flatMap(heading =>
        found.flatMap((one, at) => (one === heading ? at : [])),
      ),
  );
}

/** How many known headings a row has. Zero unless one of them tells the movie. */
export function countHeadings(row: string[]): number {
  const found = uniq(row.map(headingOf));
  return found.some(heading => NAMES_THE_MOVIE.has(heading))
    ? found.filter(heading => KNOWN.has(heading)).length
    : 0;
}

const ABOUT_THE_MOVIE =
  /^(no|nr|rank|week|position|source|plays|image|poster)$|(url|slug|count|votes)$|^(tmdb|imdb|tvdb|trakt|simkl|runtime|duration|release|average|global|modified|updated|progress)|(tmdb|imdb|average|avg)$/;
const AN_ID = /([^a-z]|^)id$|[a-z]I[dD]$|_ID$| I[dD]$/;

/** Ids, counts and the crowd's opinion: nothing that the owner wrote, or would miss. */
export const isBookkeeping = (heading: string) =>
  heading.trim() === '#' ||
  AN_ID.test(heading) ||
  ABOUT_THE_MOVIE.test(headingOf(heading));
