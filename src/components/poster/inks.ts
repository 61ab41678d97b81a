import type { Dice, Ink } from './layers';

/** Hue, saturation and lightness. Each shows against both black and paper. */
const COLOURS = {
  red: [4, 80, 50],
  blood: [354, 76, 38],
  coral: [10, 92, 68],
  orange: [22, 92, 53],
  rust: [16, 68, 41],
  ochre: [38, 80, 54],
  sand: [34, 62, 70],
  yellow: [47, 96, 58],
  lime: [74, 62, 56],
  olive: [72, 34, 37],
  green: [152, 52, 34],
  mint: [160, 46, 66],
  teal: [182, 72, 31],
  cyan: [188, 70, 52],
  sky: [203, 70, 70],
  steel: [208, 26, 44],
  fog: [200, 12, 64],
  blue: [218, 72, 46],
  violet: [258, 46, 50],
  plum: [312, 42, 37],
  magenta: [334, 76, 52],
  pink: [348, 84, 79],
} as const;

type Colour = keyof typeof COLOURS;

/** Pairs of a deep colour and a bright one. */
export type Mood = readonly `${Colour} ${Colour}`[];

export const MOODS = {
  fierce: [
    'red yellow',
    'blue orange',
    'blood ochre',
    'teal orange',
    'steel yellow',
    'red sky',
  ],
  sunny: [
    'red yellow',
    'teal pink',
    'blue yellow',
    'magenta mint',
    'green pink',
    'violet yellow',
    'red sky',
    'blue coral',
  ],
  tender: [
    'red pink',
    'plum coral',
    'magenta sand',
    'teal pink',
    'blue pink',
    'blood coral',
  ],
  sober: [
    'steel ochre',
    'rust sand',
    'teal coral',
    'blue sand',
    'green ochre',
    'plum sand',
    'rust sky',
    'red fog',
  ],
  tense: [
    'red fog',
    'steel yellow',
    'blood ochre',
    'teal orange',
    'blue fog',
    'red sand',
  ],
  eerie: [
    'blood fog',
    'red sand',
    'blood orange',
    'plum lime',
    'green lime',
    'blood mint',
  ],
  cosmic: [
    'blue cyan',
    'violet coral',
    'magenta cyan',
    'teal lime',
    'blue orange',
    'red sky',
  ],
  enchanted: [
    'violet ochre',
    'teal yellow',
    'plum pink',
    'green ochre',
    'blue mint',
  ],
  outdoor: [
    'teal ochre',
    'green yellow',
    'rust sky',
    'blue sand',
    'teal coral',
  ],
  dusty: [
    'rust ochre',
    'red sand',
    'olive sand',
    'blood orange',
    'steel sand',
    'olive ochre',
  ],
} satisfies Record<string, Mood>;

/** Older posters have yellower paper and more faded colours. */
const ERAS = [
  { from: 2000, paper: '#F5F3EE', dark: '#161D29', strength: 0.95 },
  { from: 1980, paper: '#FAF0E1', dark: '#1F1838', strength: 1.04 },
  { from: 1960, paper: '#F4E6C6', dark: '#2A1C19', strength: 0.88 },
  { from: -Infinity, paper: '#E9DAB8', dark: '#24211D', strength: 0.62 },
];

export function inksFor(
  mood: Mood,
  year: number | null,
  { pick }: Dice,
): Record<Ink, string> {
  const { paper, dark, strength } = ERAS.find(
    era => (year ?? Infinity) >= era.from,
  )!;
  const pair = (pick(mood).split(' ') as Colour[]).map(name => {
    const [hue, saturation, lightness] = COLOURS[name];
    return `hsl(${hue}, ${Math.round(saturation * strength)}%, ${lightness}%)`;
  });
  const first = pick([0, 1]);
  return { main: pair[first]!, second: pair[1 - first]!, dark, paper };
}
