/** The words in which one movie can be said to be like another. */
import { compact, intersection } from 'es-toolkit/array';
import { memoizeWeak } from '../../lib/memoize';
import { AXES, MOODS, type Theme } from '../../model/labels';
import type { Movie } from '../../model/movie';

const MOOD_ADJECTIVES: Record<string, string> = {
  ...Object.fromEntries(MOODS.map(mood => [mood, mood])),
  satire: 'satirical',
  spectacle: 'spectacular',
  twist: 'twisty',
};

/** An axis earns its adjective between two digits. */
const AXIS_ADJECTIVES = [
  { word: 'slow', axis: AXES.indexOf('fast'), from: '1', to: '2' },
  { word: 'fast', axis: AXES.indexOf('fast'), from: '8', to: '9' },
  { word: 'romantic', axis: AXES.indexOf('romantic'), from: '7', to: '9' },
  { word: 'cerebral', axis: AXES.indexOf('cerebral'), from: '8', to: '9' },
  { word: 'dark', axis: AXES.indexOf('dark'), from: '8', to: '9' },
  { word: 'violent', axis: AXES.indexOf('violent'), from: '8', to: '9' },
];

/** By audience or genre, the most telling first. Drama tells nothing. */
const FORMS = Object.entries({
  standup: 'stand-up special',
  Documentary: 'documentary',
  anime: 'anime',
  ghibli: 'anime',
  'Film-Noir': 'noir',
  romcom: 'romcom',
  slash: 'horror movie',
  Western: 'western',
  Animation: 'animated movie',
  Musical: 'musical',
  Horror: 'horror movie',
  'Sci-Fi': 'sci-fi movie',
  Thriller: 'thriller',
  Action: 'action movie',
  Comedy: 'comedy',
  Fantasy: 'fantasy',
  Crime: 'crime movie',
}).map(([label, noun]) => ({ label, noun }));

// prettier-ignore
const PLAIN_TOPICS: Theme[] = [
  'family', 'school', 'love', 'longing', 'marriage', 'grief', 'illness',
  'madness', 'addiction', 'identity', 'memory', 'faith', 'class', 'race',
  'politics', 'justice', 'art', 'music', 'showbiz', 'work', 'money', 'food',
  'revenge', 'redemption', 'obsession', 'survival', 'war', 'cops', 'prison',
  'drugs', 'cars', 'magic', 'space', 'aliens', 'robots', 'time', 'science',
  'zombies', 'vampires', 'ghosts', 'animals', 'nature',
];

/** What follows "about". */
// prettier-ignore
const TOPICS: Record<string, string> = {
  ...Object.fromEntries(PLAIN_TOPICS.map(theme => [theme, theme])),
  parent: 'parents and children', friends: 'friendship', youth: 'growing up',
  lonely: 'loneliness', aging: 'growing old', queer: 'queer lives',
  women: "women's lives", media: 'the media', sports: 'sport',
  underdog: 'an underdog', royal: 'royalty', mafia: 'gangsters',
  heist: 'a heist', killer: 'a killer', spy: 'spies', hitman: 'a hired killer',
  conspiracy: 'a conspiracy', martial: 'martial arts', quest: 'a quest',
  super: 'superheroes', dystopia: 'a dystopia', tech: 'technology',
  apocalypse: 'the end of the world', monster: 'monsters', occult: 'the occult',
  body: 'the body', disaster: 'a disaster', sea: 'the sea', road: 'a journey',
  town: 'a small town', city: 'city life', rebel: 'rebellion', con: 'a con',
  outsider: 'an outsider',
} satisfies Partial<Record<Theme, string>>;

export const moodAdjective = (mood: string) => MOOD_ADJECTIVES[mood];

export const moodsOf = ({ tags = [] }: Movie) =>
  compact(tags.map(moodAdjective));

export interface Qualities {
  adjectives: string[];
  forms: string[];
  topics: string[];
}

export const qualitiesOf = memoizeWeak((movie: Movie): Qualities => {
  const { axes = '', tags = [], audiences = [], genres } = movie;
  const labels = genres.concat(audiences);
  const forms = FORMS.filter(({ label }) => labels.includes(label));
  const byAxis = AXIS_ADJECTIVES.filter(
    ({ axis, from, to }) => axes[axis]! >= from && axes[axis]! <= to,
  );
  // Nobody needs telling that a romcom is about love, or that either is romantic.
  const isRomcom = labels.includes('romcom');
  const isNews = (word: string) =>
    !(word === 'love' && isRomcom) &&
    !(word === 'romantic' && (isRomcom || tags.includes('love')));
  return {
    adjectives: moodsOf(movie)
      .concat(byAxis.map(({ word }) => word))
      .filter(isNews),
    forms: forms.map(({ noun }) => noun),
    topics: compact(tags.map(tag => TOPICS[tag])).filter(isNews),
  };
});

/** As many as one sentence can hold. */
export const sharedQualities = (a: Qualities, b: Qualities): Qualities => ({
  adjectives: intersection(a.adjectives, b.adjectives).slice(0, 2),
  forms: intersection(a.forms, b.forms).slice(0, 1),
  topics: intersection(a.topics, b.topics).slice(0, 1),
});

export const wordCount = ({ adjectives, forms, topics }: Qualities) =>
  adjectives.length + forms.length + topics.length;
