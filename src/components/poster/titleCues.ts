import type * as motifs from './motifs';

type MotifName = keyof typeof motifs;

const CUES: Partial<Record<MotifName, string>> = {
  blade: 'sword samurai knives knife',
  bolt: 'thunder lightning storm',
  casement: 'window room',
  castle: 'castle',
  crescent: 'moon moonlight midnight dreams',
  crown: 'king queen princess emperor',
  dunes: 'dune dunes desert sand arabia',
  eye: 'eye eyes',
  flower: 'flower flowers garden',
  jaws: 'jaws',
  maze: 'maze labyrinth',
  peaks: 'mountain mountains everest',
  piano: 'piano pianist',
  pines: 'forest woods',
  planet: 'planet galaxy',
  road: 'road drive highway',
  sail: 'boat ship pirates',
  skyline: 'city york manhattan tokyo metropolis',
  spiral: 'vertigo',
  sundown: 'sea sunset sunrise beach lake',
  tree: 'tree',
  umbrella: 'rain umbrellas',
};

const BY_WORD = new Map(
  Object.entries(CUES).flatMap(([motif, words]) =>
    words.split(' ').map(word => [word, motif as MotifName]),
  ),
);

/** The motif that a title asks for by name, as Singin' in the Rain does. */
export const motifNamedIn = (title: string) =>
  title
    .toLowerCase()
    .split(/[ :,']/)
    .map(word => BY_WORD.get(word))
    .find(Boolean);
