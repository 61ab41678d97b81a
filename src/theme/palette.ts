/** Every text colour has a contrast of 4.5 or more on every surface. */
export const palette = {
  page: '#0A0A0A',
  row: '#111111',
  card: '#161616',
  line: '#2A2A2A',
  scrim: '#000000B3',

  text: '#FAFAFA',
  soft: '#A8AEBA',
  /** Also the outline of a control, which `line` is too dark to mark. */
  quiet: '#858C99',
  /** Text on a gold or red fill. */
  ink: '#0A0A0A',

  gold: '#FFB224',
  goldWash: '#2A200D',
  good: '#22C55E',
  info: '#38BDF8',
  infoWash: '#0C2129',
  danger: '#F87171',
  dangerWash: '#3B1414',
} as const;

export type Tone =
  'text' | 'soft' | 'quiet' | 'ink' | 'gold' | 'good' | 'info' | 'danger';
