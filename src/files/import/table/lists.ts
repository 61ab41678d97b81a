/** What each row says of its movie besides a rating: to watch, seen, or nothing. */
import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { quoted } from '../../fileError';
import { readStatus, type Status } from '../cells/statuses';
import type { FileRow } from '../fileRow';
import {
  answerTo,
  NONE,
  NONE_OPTION,
  optionsOf,
  Question,
  type Answers,
  type Setting,
} from '../question';
import { valueOf, type Table } from './table';

type List = FileRow['list'];

const MAX_STATUSES = 20;

/** Reads a status column. The owner is asked what its unknown words mean. */
export function statusReader(
  { rows }: Table,
  { status = -1, rating = -1 }: { status?: number; rating?: number },
  tick: Status,
  answers: Answers,
) {
  const known = memoize((cell: string) => readStatus(cell, tick));
  const unknown = rows.filter(row => !known(valueOf(row[status])));
  const options = uniq(unknown.map(row => valueOf(row[status])))
    .slice(0, MAX_STATUSES)
    .map(value => ({ value, label: quoted(value) }))
    .concat(NONE_OPTION);

  function ask(topic: 'planned' | 'seen', message: string): Setting {
    const open = options.filter(
      ({ value }) =>
        topic === 'planned' || value === NONE || value !== answers.planned,
    );
    const chosen = open.length > 1 ? answerTo(topic, answers, open) : NONE;
    if (chosen === undefined) {
      throw new Question(topic, message, open);
    }
    return { topic, chosen, options: open };
  }

  return {
    statusOf: (cell: string): Status | undefined =>
      known(cell) ??
      (['planned', 'seen'] as const).find(one => answers[one] === cell),
    // A rated movie comes in whatever its status.
    settings: unknown.some(row => !valueOf(row[rating]))
      ? [
          ask(
            'planned',
            'Which status means that you still want to watch a movie?',
          ),
          ask('seen', 'Which status means that you have seen a movie?'),
        ]
      : [],
  };
}

export function listNamed(name: string): List {
  if (
    /(watch|wish).?list|(^|[^a-z])(to.?(watch|see)|un(watched|seen))/i.test(
      name,
    )
  ) {
    return 'watchlist';
  }
  return /watched|history|diary|viewing|(^|[^a-z])seen/i.test(name)
    ? 'seen'
    : null;
}

const LISTS = {
  watchlist: 'Movies I want to watch',
  seen: 'Movies I have seen',
};

/** What the rows with no rating, status or watch date are. `guess` is undefined if only the owner can say. */
export function chooseList(guess: List | undefined, answers: Answers) {
  const options = optionsOf({ ...LISTS, [NONE]: 'Left out' });
  const chosen =
    answerTo('list', answers, options) ?? (guess === null ? NONE : guess);
  if (!chosen) {
    throw new Question(
      'list',
      'This file has no ratings. Is it a watchlist, or a list of movies you have seen?',
      optionsOf(LISTS),
    );
  }
  const setting: Setting = { topic: 'list', chosen, options };
  return { list: chosen === NONE ? null : (chosen as List), setting };
}
