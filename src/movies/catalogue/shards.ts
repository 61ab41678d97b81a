import type { Row } from './row';

export interface Shard {
  /** Its file in assets/catalogue, without the extension. */
  name: string;
  firstYear: number;
  open(): Promise<{ default: Row[] }>;
}

// `as string` keeps the type checker from reading every film to infer a type.
export const SHARDS: Shard[] = [
  {
    name: 'early',
    firstYear: 0,
    open: () => import('../../../assets/catalogue/early.json' as string),
  },
  {
    name: '1960s',
    firstYear: 1960,
    open: () => import('../../../assets/catalogue/1960s.json' as string),
  },
  {
    name: '1970s',
    firstYear: 1970,
    open: () => import('../../../assets/catalogue/1970s.json' as string),
  },
  {
    name: '1980s',
    firstYear: 1980,
    open: () => import('../../../assets/catalogue/1980s.json' as string),
  },
  {
    name: '1990s',
    firstYear: 1990,
    open: () => import('../../../assets/catalogue/1990s.json' as string),
  },
  {
    name: '2000s',
    firstYear: 2000,
    open: () => import('../../../assets/catalogue/2000s.json' as string),
  },
  {
    name: '2010s',
    firstYear: 2010,
    open: () => import('../../../assets/catalogue/2010s.json' as string),
  },
  {
    name: 'recent',
    firstYear: 2020,
    open: () => import('../../../assets/catalogue/recent.json' as string),
  },
];
