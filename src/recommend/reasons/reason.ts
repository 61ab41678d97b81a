/** A reason is a set of facts, which can be checked, and then a sentence. */
import { upperFirst } from 'es-toolkit/string';
import { spokenStars } from '../../lib/text';
import type { Movie } from '../../model/movie';
import { wordCount, type Qualities } from './qualities';

interface Opinion {
  peerId: string;
  alias: string;
  stars: number;
}

/** A movie that the owner liked, or some of a group. */
export interface Favourite {
  item: number;
  movie: Movie;
}
export type RatedMovie = Favourite & { stars: number };

export type Reason =
  | {
      kind: 'peers';
      /** One or two, the fonder first. */
      named: Opinion[];
      /** How many others loved it. */
      moreFans: number;
      /** Whether all those named mostly agree with the owner. */
      alike: boolean;
      critic?: Opinion;
      /** What the movie is, where the stars alone would say too little. */
      qualities?: Qualities;
    }
  | { kind: 'series'; favourite: RatedMovie }
  | { kind: 'director' | 'actor'; name: string; favourite: RatedMovie }
  | {
      kind: 'similar';
      shared: Qualities;
      favourite: Favourite;
      fans?: string[];
    }
  | {
      kind: 'description';
      qualities: Qualities;
      acclaimed: boolean;
      favourite?: Favourite;
    }
  | { kind: 'against'; disliked?: RatedMovie; panned: boolean };

export function sentenceFor(reason: Reason): string {
  switch (reason.kind) {
    case 'peers':
      return gaveIt(reason.named) + afterword(reason) + aside(reason.qualities);
    case 'series':
      return `Because you gave ${spokenStars(reason.favourite.stars)} to ${reason.favourite.movie.title}`;
    case 'director':
      return `By ${reason.name}, like ${rated(reason.favourite)}`;
    case 'actor':
      return `With ${reason.name}, like ${rated(reason.favourite)}`;
    case 'similar':
      return `${describe(reason.shared)}, like ${reason.favourite.movie.title}${lovedBy(reason.fans)}`;
    case 'against':
      if (reason.disliked) {
        return `Like ${rated(reason.disliked)}`;
      }
      return reason.panned
        ? 'Few who see it like it'
        : 'Going by the stars that you usually give';
    case 'description':
      return wordCount(reason.qualities) === 0
        ? 'Something new to try'
        : describe(reason.qualities) + grounds(reason);
  }
}

const rated = ({ movie, stars }: RatedMovie) =>
  `${movie.title}, which you gave ${stars}`;

const lovedBy = (fans?: string[]) =>
  fans
    ? `, which ${fans.length > 2 ? `${fans.length} of you` : fans.join(' and ')} loved`
    : '';

function grounds({ favourite, acclaimed }: Reason & { kind: 'description' }) {
  if (favourite) {
    return `, since you liked ${favourite.movie.title}`;
  }
  return acclaimed ? ', and widely loved' : '';
}

function gaveIt([first, second]: Opinion[]) {
  const { alias, stars } = first!;
  if (second?.stars === stars) {
    return `${alias} and ${second.alias} both gave it ${stars}`;
  }
  const also = second ? ` and ${second.alias} ${second.stars}` : '';
  return `${alias} gave it ${stars}${also}`;
}

function afterword({ critic, alike, moreFans }: Reason & { kind: 'peers' }) {
  if (critic) {
    return `, but ${critic.alias} only ${critic.stars}`;
  }
  if (alike) {
    return ', and you rate alike';
  }
  return moreFans > 0 ? `, and ${moreFans} more loved it` : '';
}

const aside = (qualities?: Qualities) =>
  qualities && wordCount(qualities) > 0 ? `. ${describe(qualities)}` : '';

/** "Slow and bittersweet", or "A tense documentary about obsession". */
function describe({ adjectives, forms: [form], topics: [topic] }: Qualities) {
  if (!topic && (!form || adjectives.length > 1)) {
    return upperFirst(adjectives.slice(0, 2).reverse().join(' and '));
  }
  const words = [adjectives[0], form ?? 'story', topic && `about ${topic}`]
    .filter(Boolean)
    .join(' ');
  return `${/^[aeiou]/.test(words) ? 'An' : 'A'} ${words}`;
}
