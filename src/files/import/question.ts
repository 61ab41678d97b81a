import { FileError } from '../fileError';

/** What the owner has said about a file that could be read in several ways. */
export interface Answers {
  /** `5`, `10`, `20` or `100`. */
  scale?: string;
  /** `day-first` or `month-first`. */
  dates?: string;
  /** What a file without ratings lists: `watchlist` or `seen`. */
  list?: string;
  /** The position of the owner's ratings, from 1, or `none`. */
  column?: string;
  /** The owner's name, where each row says who rated it. */
  rater?: string;
}

/** Stops the reading of a file until it is read again with this answered. */
export class Question extends FileError {
  constructor(
    readonly topic: keyof Answers,
    message: string,
    /** Each answer's label. */
    readonly options: Record<string, string>,
  ) {
    super(message);
  }
}
