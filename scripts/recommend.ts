/** Prints For you's top 20 for any file that the app can import. */
import { parseArgs } from 'node:util';
import { round } from 'es-toolkit/math';
import { createResolver } from '../src/movies/resolver';
import { shownStars } from '../src/recommend/algorithms';
import { MIN_RATINGS, shortfallOf } from '../src/recommend/needs';
import { LIST_LENGTH } from '../src/recommend/ranking/shortlist';
import { recommend } from '../src/recommend/recommend';
import { finish } from './finish';
import { ANSWER_OPTIONS, fail, importFile } from './importFile';

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: ANSWER_OPTIONS,
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run -s recommend -- FILE');
  }
  const { data, catalogue } = await importFile(positionals[0]!, values);
  if (shortfallOf(data, 'forYou')) {
    throw new Error(
      `For you needs ${MIN_RATINGS} ratings, and that file gives ${data.ratings.size}.`,
    );
  }
  const { items } = finish(
    recommend(
      { ...data, catalogue },
      { algorithm: 'forYou', candidates: 'safeBets' },
    ),
  );
  const resolver = createResolver(catalogue, data);
  const picks = items
    .slice(0, LIST_LENGTH)
    .map(({ movieId, score, reason }) => {
      const { title, year } = resolver.get(movieId);
      return {
        movieId,
        title,
        year,
        stars: round(shownStars(score!), 1),
        reason,
      };
    });
  console.log(JSON.stringify(picks, null, 2));
}

main().catch(fail);
