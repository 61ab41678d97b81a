import { readFileSync, writeFileSync } from 'node:fs';
import { CatalogueMovie } from '../../src/movies/catalogue/row';
import { SHARDS } from '../../src/movies/catalogue/shards';

export const WELL_KNOWN_FILMS = 'well-known-films.json';

const ROOT = `${__dirname}/../..`;

/** Puts the catalogue's best-known seventh beside the built page. */
export default function writeWellKnownFilms() {
  const rows = Object.keys(SHARDS)
    .map(year => `${ROOT}/assets/catalogue/${year}.json`)
    .flatMap(path => JSON.parse(readFileSync(path, 'utf8')))
    .filter(row => new CatalogueMovie(row, 0).popularity! >= 4);
  writeFileSync(`${ROOT}/dist/web/${WELL_KNOWN_FILMS}`, JSON.stringify(rows));
}
