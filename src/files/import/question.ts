/** How a file is read: each part is guessed or asked, shown, and open to change. */
import { FileError } from '../fileError';

/** With the owner's name for each, in the order that the preview shows them. */
export const TOPICS = {
  headings: 'Headings',
  title: 'Title',
  year: 'Year',
  imdb: 'IMDb id',
  column: 'Your rating',
  scale: 'Scale',
  rater: 'Whose ratings',
  date: 'Date rated or added',
  watched: 'Date watched',
  dates: 'Order of dates',
  note: 'Note',
  status: 'Status',
  planned: 'Status for “to watch”',
  seen: 'Status for “seen”',
  list: 'Unrated movies',
  type: 'Type',
  encoding: 'Text encoding',
};

export type Topic = keyof typeof TOPICS;

/** The value of the option that the owner chose, for each topic that they spoke on. */
export type Answers = Partial<Record<Topic, string>>;

export const NONE = 'none';

export interface Option {
  value: string;
  label: string;
  /** Some of the file's own text. */
  sample?: string;
}

export const NONE_OPTION: Option = { value: NONE, label: 'None' };

export interface Setting {
  topic: Topic;
  chosen: string;
  options: Option[];
}

/** Stops the reading of a file until it is read again with this answered. */
export class Question extends FileError {
  constructor(
    readonly topic: Topic,
    message: string,
    readonly options: Option[],
  ) {
    super(message);
  }
}

export const optionsOf = (labels: Record<string, string>): Option[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/** The owner's answer, if they gave one. One that is no option is asked again. */
export function answerTo(topic: Topic, answers: Answers, options: Option[]) {
  const answer = answers[topic];
  if (answer !== undefined && !options.some(({ value }) => value === answer)) {
    throw new Question(
      topic,
      `${TOPICS[topic]}: choose one of these.`,
      options,
    );
  }
  return answer;
}

export const chosenOption = ({ chosen, options }: Setting): Option =>
  options.find(({ value }) => value === chosen) ?? {
    value: chosen,
    label: chosen,
  };
