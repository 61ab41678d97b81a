import type { MOODS } from './inks';
import type * as motifs from './motifs';

interface GenreStyle {
  mood: keyof typeof MOODS;
  motifs: (keyof typeof motifs)[];
}

/** Abstract, so that it promises nothing about the movie. */
export const ANY_GENRE: GenreStyle = {
  mood: 'sober',
  motifs: [
    'arcs',
    'tiles',
    'overlap',
    'rift',
    'ribbon',
    'oddOneOut',
    'streaks',
    'aperture',
  ],
};

export const GENRE_STYLES = new Map(
  Object.entries<GenreStyle>({
    Action: {
      mood: 'fierce',
      motifs: [
        'streaks',
        'chevrons',
        'blast',
        'bolt',
        'sights',
        'road',
        'skyline',
        'rift',
      ],
    },
    Adventure: {
      mood: 'outdoor',
      motifs: ['peaks', 'sail', 'dunes', 'road', 'pines', 'sundown', 'banner'],
    },
    Animation: {
      mood: 'sunny',
      motifs: [
        'creature',
        'kite',
        'balloons',
        'tiles',
        'crescent',
        'ribbon',
        'castle',
        'flower',
        'sail',
      ],
    },
    Biography: {
      mood: 'sober',
      motifs: ['profile', 'echo', 'stairs', 'oddOneOut', 'arcs', 'stage'],
    },
    Comedy: {
      mood: 'sunny',
      motifs: [
        'grin',
        'bowler',
        'spectacles',
        'cocktail',
        'tiles',
        'balloons',
        'ribbon',
        'oddOneOut',
        'umbrella',
      ],
    },
    Crime: {
      mood: 'tense',
      motifs: [
        'skyline',
        'blinds',
        'sights',
        'keyhole',
        'doorway',
        'rift',
        'road',
        'streaks',
      ],
    },
    Documentary: {
      mood: 'sober',
      motifs: ['aperture', 'oddOneOut', 'levels', 'eye', 'arcs', 'echo'],
    },
    Drama: {
      mood: 'sober',
      motifs: [
        'sundown',
        'tree',
        'casement',
        'stairs',
        'doorway',
        'profile',
        'echo',
        'rift',
        'overlap',
        'arcs',
        'umbrella',
        'dunes',
        'road',
        'tiles',
      ],
    },
    Family: {
      mood: 'sunny',
      motifs: ['kite', 'balloons', 'creature', 'tree', 'flower', 'sail'],
    },
    Fantasy: {
      mood: 'enchanted',
      motifs: [
        'castle',
        'crescent',
        'blade',
        'crown',
        'pines',
        'eclipse',
        'peaks',
      ],
    },
    'Film-Noir': {
      mood: 'tense',
      motifs: ['blinds', 'doorway', 'skyline', 'spiral', 'stairs'],
    },
    History: {
      mood: 'dusty',
      motifs: ['arcade', 'crown', 'banner', 'blade', 'profile'],
    },
    Horror: {
      mood: 'eerie',
      motifs: [
        'manor',
        'skull',
        'jaws',
        'drips',
        'claws',
        'eye',
        'pines',
        'doorway',
      ],
    },
    Music: { mood: 'sunny', motifs: ['record', 'piano', 'levels', 'arcs'] },
    Musical: {
      mood: 'sunny',
      motifs: [
        'stage',
        'searchlights',
        'piano',
        'record',
        'umbrella',
        'ribbon',
      ],
    },
    Mystery: {
      mood: 'enchanted',
      motifs: ['keyhole', 'maze', 'eye', 'spiral', 'manor', 'blinds'],
    },
    Romance: {
      mood: 'tender',
      motifs: [
        'heart',
        'flower',
        'overlap',
        'sundown',
        'umbrella',
        'crescent',
        'echo',
        'casement',
      ],
    },
    'Sci-Fi': {
      mood: 'cosmic',
      motifs: ['planet', 'eclipse', 'saucer', 'grid', 'rocket', 'arcs', 'maze'],
    },
    Sport: {
      mood: 'fierce',
      motifs: ['lanes', 'trophy', 'chevrons', 'streaks'],
    },
    Thriller: {
      mood: 'tense',
      motifs: [
        'spiral',
        'eye',
        'sights',
        'rift',
        'stairs',
        'maze',
        'doorway',
        'keyhole',
      ],
    },
    War: {
      mood: 'dusty',
      motifs: ['squadron', 'wire', 'banner', 'chevrons', 'blast'],
    },
    Western: {
      mood: 'dusty',
      motifs: ['buttes', 'cactus', 'dunes', 'sundown'],
    },
  }),
);
