import { readFileSync } from 'node:fs';
import { CatalogueMovie } from '../../src/movies/catalogue/row';
import { SHARDS } from '../../src/movies/catalogue/shards';

/** The rows of the catalogue's best-known seventh, as JSON. */
export const wellKnownFilms = JSON.stringify(
  Object.keys(SHARDS)
    .map(year => `${__dirname}/../../assets/catalogue/${year}.json`)
    .flatMap(path => JSON.parse(readFileSync(path, 'utf8')))
    .filter(row => new CatalogueMovie(row, 0).popularity! >= 4),
);
