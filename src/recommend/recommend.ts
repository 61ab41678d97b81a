import type { Algorithm, RecommendationRun } from '../model/runs';
import type { Task } from '../lib/task';
import { seenMovies } from '../library/diary';
import { openMovies } from './candidates';
import { bestColumns, type ByColumn } from './columns';
import { content } from './content';
import { gather, type Corpus, type Sources } from './corpus';
import { weighEvidence } from './evidence';
import { factorization } from './factorization';
import { digestInputs } from './inputs';
import { becauseOfEvidence, PASS_STARS } from './opinions';
import type { Prediction, Predictor } from './predictor';
import { LIST_LENGTH, shortlist } from './shortlist';
import { userBased } from './userBased';

export type Request = Pick<RecommendationRun, 'algorithm' | 'candidates'>;
export type Suggestion = RecommendationRun['items'][number];
type Suggestions = Pick<RecommendationRun, 'items' | 'inputs' | 'peerIds'>;

/** `say` is what a unit of the algorithm's lift is worth, beside the evidence. */
const ALGORITHMS: Record<Algorithm, { predict: Predictor; say: number }> = {
  ucf: { predict: userBased, say: 0.7 },
  content: { predict: content, say: 1.2 },
  mf: { predict: factorization, say: 0.7 },
};

/** The list to show. Ask only if `shortfallOf` finds nothing lacking. */
export function* recommend(
  sources: Sources,
  { algorithm, candidates }: Request,
): Task<Suggestions> {
  const { predict, say } = ALGORITHMS[algorithm];
  const corpus = yield* gather(sources);
  const prediction = yield* predict(corpus, corpus.table.owner);
  const { score, lift } = prediction;
  const seen = seenMovies(sources.diary);
  const isOpen = yield* openMovies(
    corpus,
    sources,
    id => sources.ratings.has(id) || sources.hidden.has(id) || seen.has(id),
  );
  const evidence = yield* weighEvidence(corpus, isOpen);

  const support: ByColumn = column =>
    !isOpen(column) || corpus.average(column) < PASS_STARS
      ? NaN
      : evidence[column]! + say * lift(column);

  const likedButUnscored: ByColumn = column =>
    Number.isNaN(score(column)) && corpus.average(column) >= PASS_STARS
      ? evidence[column]!
      : NaN;

  function* top(count: number, valueOf: ByColumn): Task<number[]> {
    const best = yield* bestColumns(corpus, count, column =>
      isOpen(column) ? valueOf(column) : NaN,
    );
    return best.map(({ column }) => column);
  }

  const picks =
    candidates === 'safeBets'
      ? yield* shortlist(corpus, support, score)
      : yield* top(LIST_LENGTH, score);
  const room = algorithm === 'ucf' ? LIST_LENGTH - picks.length : 0;
  const rest = room > 0 ? yield* top(room, likedButUnscored) : [];

  return {
    items: yield* explain(corpus, prediction, [...picks, ...rest]),
    inputs: yield* digestInputs(sources),
    peerIds: corpus.table.peers.map(peer => peer.peerId),
  };
}

function* explain(
  corpus: Corpus,
  { score, because }: Prediction,
  columns: number[],
): Task<Suggestion[]> {
  const items: Suggestion[] = [];
  for (const column of columns) {
    const scored = !Number.isNaN(score(column));
    items.push({
      movieId: corpus.movies[column]!.id,
      score: scored ? score(column) : null,
      reason: (scored && because(column)) || becauseOfEvidence(corpus, column),
      raters: corpus.raters(column),
    });
    yield;
  }
  return items;
}
