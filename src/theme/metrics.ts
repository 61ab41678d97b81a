export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const corners = { small: 4, regular: 8, round: 999 } as const;

export const sizes = {
  /** The least a thumb can hit. */
  touch: 44,
  button: 48,
  bar: 56,
  tabBar: 60,
  icon: 20,
} as const;
