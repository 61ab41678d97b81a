/** What a film is like. docs/catalogue.md defines each scale and word. */

/** Two steps below 1 make room for the long tail. Each halves the audience. */
export const POPULARITIES = [0.25, 0.5, 1, 2, 3, 4, 5, 6, 7, 8, 9];

/** The digits of `axes`, in order. Each is named for its high end. */
export const AXES = [
  'arthouse',
  'dark',
  'fast',
  'fantastic',
  'cerebral',
  'romantic',
  'funny',
  'violent',
] as const;

// prettier-ignore
export const AUDIENCES = [
  'canon', 'fest', 'world', 'old', 'new', 'oscar', 'indie', 'auteur', 'bro',
  'mind', 'hero', 'space', 'scifi', 'fantasy', 'block', 'action', 'gun', 'spy',
  'thrill', 'dad', 'west', 'sport', 'weep', 'disney', 'toon', 'kids', 'retro',
  'ghibli', 'anime', 'romcom', 'period', 'teen', 'ya', 'musical', 'frat',
  'spoof', 'comedy', 'snl', 'brit', 'cult', 'slash', 'horror', 'dread', 'pulp',
  'goth', 'asia', 'kungfu', 'india', 'doc', 'queer', 'caper', 'women', 'tamil',
  'telugu', 'malayalam', 'china', 'korea', 'japan', 'italy', 'france', 'latin',
  'turkey', 'nordic', 'standup', 'concert', 'short', 'experimental', 'noir',
  'silent', 'giallo', 'truecrime', 'tv', 'faith',
] as const;

// prettier-ignore
export const MOODS = [
  'uplifting', 'cozy', 'bittersweet', 'sad', 'bleak', 'tense', 'scary', 'eerie',
  'disturbing', 'dreamy', 'quiet', 'quirky', 'silly', 'witty', 'raunchy',
  'satire', 'wry', 'campy', 'stylish', 'gritty', 'epic', 'spectacle', 'gory',
  'nostalgic', 'whimsical', 'sexy', 'surreal', 'twist', 'lush', 'fun', 'warm',
  'talky',
] as const;

// prettier-ignore
export const THEMES = [
  'family', 'parent', 'friends', 'youth', 'school', 'love', 'longing',
  'marriage', 'grief', 'lonely', 'aging', 'illness', 'madness', 'addiction',
  'identity', 'memory', 'faith', 'class', 'race', 'queer', 'women', 'politics',
  'justice', 'media', 'art', 'music', 'showbiz', 'sports', 'work', 'money',
  'food', 'underdog', 'revenge', 'redemption', 'obsession', 'survival', 'war',
  'true', 'history', 'royal', 'mafia', 'heist', 'cops', 'killer', 'mystery',
  'noir', 'spy', 'hitman', 'prison', 'drugs', 'conspiracy', 'chase', 'cars',
  'martial', 'swords', 'guns', 'west', 'quest', 'magic', 'fairy', 'super',
  'space', 'aliens', 'robots', 'time', 'dystopia', 'apocalypse', 'tech',
  'science', 'monster', 'zombies', 'vampires', 'ghosts', 'occult', 'slasher',
  'body', 'disaster', 'animals', 'nature', 'sea', 'road', 'town', 'city',
  'holiday', 'buddy', 'kids', 'parody', 'songs', 'rebel', 'con', 'outsider',
] as const;

type Audience = (typeof AUDIENCES)[number];
export type Mood = (typeof MOODS)[number];
export type Theme = (typeof THEMES)[number];

export interface Labels {
  /** How well its viewers rate it, from 1 to 9. */
  acclaim: number;
  /** How many film-watchers have seen it: one of `POPULARITIES`. */
  popularity: number;
  /** A digit from 1 to 9 for each of `AXES`. */
  axes: string;
  /** The main one first. */
  audiences: readonly Audience[];
  tags: readonly (Mood | Theme)[];
}
