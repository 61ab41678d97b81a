/** Which column holds what: by the owner's answer, else its heading, else its values. */
import { range } from 'es-toolkit/math';
import { FileError } from '../../fileError';
import { isStatusWord } from '../cells/statuses';
import { isTypeWord } from '../cells/vocabulary';
import {
  answerTo,
  NONE_OPTION,
  NONE,
  Question,
  type Answers,
  type Setting,
  type Topic,
} from '../question';
import { headingOf, isBookkeeping, placesOf } from './columns';
import { ownRatingColumn } from './ownRatings';
import { SPREADSHEET, type Source } from './sources';
import { columnOptions, columnsByKind, type Kind, type Table } from './table';

const NO_MOVIES =
  'No column of titles was found in this file, so it does not look like a list of movies. A spreadsheet must be saved as CSV, best with headings such as Title, Year and Rating.';

const ABOUT_WATCHING = /watch(?!.?list)|seen|\bview|screen|finish|complet/i;

/** Earlier dates under an unknown heading are likelier to be releases than viewings. */
const BEFORE_TRACKERS = /\b(18|19)\d\d\b/;

export function chooseColumns(
  table: Table,
  source: Source,
  answers: Answers,
  isHistory: boolean,
) {
  const { header, samples } = table;
  const places = placesOf(header);
  const holding = columnsByKind(table);
  const taken = new Set(Object.values(places).flat());
  const spare = (kind: Kind) =>
    holding(kind).filter(at => !taken.has(at) && !isBookkeeping(header[at]!));

  const options = columnOptions(table, range(header.length)).concat(
    NONE_OPTION,
  );
  const settings: Setting[] = [];
  function column(topic: Topic, guess: () => number | undefined) {
    const chosen =
      answerTo(topic, answers, options) ??
      (options[guess() ?? -1] ?? NONE_OPTION).value;
    settings.push({ topic, options, chosen });
    const at = chosen === NONE ? undefined : Number(chosen) - 1;
    taken.add(at ?? -1);
    return at;
  }

  const imdbId = column('imdb', () => places.imdbId[0] ?? holding('imdbId')[0]);

  /** People and payments have names too, but no years or marks. */
  const mayListMovies =
    imdbId !== undefined ||
    source !== SPREADSHEET ||
    holding('year').concat(holding('score')).length > 0 ||
    (table.rows.length > 1 &&
      holding('email').concat(holding('number')).length === 0);

  function guessTitle() {
    const headed = places.title[0] ?? places.originalTitle[0];
    const texts = spare('text');
    const isVague =
      headed === undefined || headingOf(header[headed]!) === 'name';
    const namesNothing = (headed ?? texts[0] ?? imdbId) === undefined;
    if (namesNothing || (isVague && !mayListMovies)) {
      throw new FileError(NO_MOVIES);
    }
    if (headed === undefined && texts.length > 0) {
      throw new Question(
        'title',
        'Which column holds the titles?',
        columnOptions(table, texts),
      );
    }
    return headed;
  }

  const title = column('title', guessTitle);
  const year = column(
    'year',
    () =>
      places.year[0] ??
      spare('year').find(at => !ABOUT_WATCHING.test(header[at]!)),
  );
  const rating = column('column', () =>
    ownRatingColumn(table, {
      places,
      scored: holding('score'),
      spare: source === SPREADSHEET ? spare('score') : [],
    }),
  );
  const watchedOn = column(
    'watched',
    () =>
      places.watchedOn[0] ??
      places.watched.find(at =>
        samples[at]!.some(value => /\d\D*\d/.test(value)),
      ) ??
      spare('date').find(at => ABOUT_WATCHING.test(header[at]!)) ??
      // In a plain history, such as Netflix's, "Date" can only be the viewing.
      (isHistory && source === SPREADSHEET && rating === undefined
        ? places.loggedOn.find(at => headingOf(header[at]!) === 'date')
        : undefined),
  );
  const date = column(
    'date',
    () =>
      places.ratedOn[0] ??
      (rating === undefined ? undefined : watchedOn) ??
      places.loggedOn[0] ??
      (watchedOn === undefined
        ? spare('date').find(at => !BEFORE_TRACKERS.test(samples[at]!.join()))
        : undefined),
  );
  const other = (...lists: number[][]) =>
    lists.flat().find(at => ![title, rating, watchedOn].includes(at));
  const spelling = (isWord: (value: string) => boolean) =>
    spare('text').filter(at => samples[at]!.every(isWord));

  const columns = {
    title,
    year,
    imdbId,
    rating,
    date,
    watchedOn,
    note: column('note', () => other(places.note)),
    status: column('status', () =>
      other(
        places.status,
        places.wanted,
        spelling(isStatusWord),
        places.watched,
      ),
    ),
    type: column('type', () => other(places.type, spelling(isTypeWord))),
    // iCheckMovies has ticks for "seen" and for "to watch", side by side.
    ticked: answers.status ? undefined : other(places.watched),
    addedOn: answers.date ? undefined : places.loggedOn[0],
    link: places.link.find(at => holding('link').includes(at)),
    originalTitle: places.originalTitle[0],
    foyerId: places.foyerId[0],
    rewatch: places.rewatch[0],
    episode: places.episode[0],
    genres: places.genres[0],
    director: places.director[0],
    rater: other(places.rater),
  };
  return { columns, places, settings };
}
