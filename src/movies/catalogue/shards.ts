import type { Row } from './row';

export type Shard = () => Promise<{ default: Row[] }>;

/**
 * By first year. Each has under 1,000 films, because a file is evaluated in one
 * go. `as string` keeps the type checker from reading every film.
 */
export const SHARDS: Record<number, Shard> = {
  1870: () => import('../../../assets/catalogue/1870.json' as string),
  1940: () => import('../../../assets/catalogue/1940.json' as string),
  1950: () => import('../../../assets/catalogue/1950.json' as string),
  1960: () => import('../../../assets/catalogue/1960.json' as string),
  1966: () => import('../../../assets/catalogue/1966.json' as string),
  1972: () => import('../../../assets/catalogue/1972.json' as string),
  1978: () => import('../../../assets/catalogue/1978.json' as string),
  1983: () => import('../../../assets/catalogue/1983.json' as string),
  1987: () => import('../../../assets/catalogue/1987.json' as string),
  1991: () => import('../../../assets/catalogue/1991.json' as string),
  1995: () => import('../../../assets/catalogue/1995.json' as string),
  1998: () => import('../../../assets/catalogue/1998.json' as string),
  2001: () => import('../../../assets/catalogue/2001.json' as string),
  2003: () => import('../../../assets/catalogue/2003.json' as string),
  2005: () => import('../../../assets/catalogue/2005.json' as string),
  2007: () => import('../../../assets/catalogue/2007.json' as string),
  2009: () => import('../../../assets/catalogue/2009.json' as string),
  2010: () => import('../../../assets/catalogue/2010.json' as string),
  2011: () => import('../../../assets/catalogue/2011.json' as string),
  2012: () => import('../../../assets/catalogue/2012.json' as string),
  2013: () => import('../../../assets/catalogue/2013.json' as string),
  2014: () => import('../../../assets/catalogue/2014.json' as string),
  2015: () => import('../../../assets/catalogue/2015.json' as string),
  2016: () => import('../../../assets/catalogue/2016.json' as string),
  2017: () => import('../../../assets/catalogue/2017.json' as string),
  2018: () => import('../../../assets/catalogue/2018.json' as string),
  2019: () => import('../../../assets/catalogue/2019.json' as string),
  2020: () => import('../../../assets/catalogue/2020.json' as string),
  2021: () => import('../../../assets/catalogue/2021.json' as string),
  2022: () => import('../../../assets/catalogue/2022.json' as string),
  2023: () => import('../../../assets/catalogue/2023.json' as string),
  2024: () => import('../../../assets/catalogue/2024.json' as string),
  2025: () => import('../../../assets/catalogue/2025.json' as string),
};
