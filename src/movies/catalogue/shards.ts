import type { Row } from './row';

export type Shard = () => Promise<{ default: Row[] }>;

/**
 * By first year. Each has about 1,000 films, because a file is evaluated in one
 * go. `as string` keeps the type checker from reading every film.
 */
export const SHARDS: Record<number, Shard> = {
  1870: () => import('../../../assets/catalogue/1870.json' as string),
  1950: () => import('../../../assets/catalogue/1950.json' as string),
  1965: () => import('../../../assets/catalogue/1965.json' as string),
  1975: () => import('../../../assets/catalogue/1975.json' as string),
  1983: () => import('../../../assets/catalogue/1983.json' as string),
  1990: () => import('../../../assets/catalogue/1990.json' as string),
  1995: () => import('../../../assets/catalogue/1995.json' as string),
  2000: () => import('../../../assets/catalogue/2000.json' as string),
  2003: () => import('../../../assets/catalogue/2003.json' as string),
  2006: () => import('../../../assets/catalogue/2006.json' as string),
  2008: () => import('../../../assets/catalogue/2008.json' as string),
  2010: () => import('../../../assets/catalogue/2010.json' as string),
  2012: () => import('../../../assets/catalogue/2012.json' as string),
  2014: () => import('../../../assets/catalogue/2014.json' as string),
  2016: () => import('../../../assets/catalogue/2016.json' as string),
  2017: () => import('../../../assets/catalogue/2017.json' as string),
  2018: () => import('../../../assets/catalogue/2018.json' as string),
  2019: () => import('../../../assets/catalogue/2019.json' as string),
  2020: () => import('../../../assets/catalogue/2020.json' as string),
  2022: () => import('../../../assets/catalogue/2022.json' as string),
  2023: () => import('../../../assets/catalogue/2023.json' as string),
  2024: () => import('../../../assets/catalogue/2024.json' as string),
  2025: () => import('../../../assets/catalogue/2025.json' as string),
};
