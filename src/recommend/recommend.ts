import type { Algorithm, RecommendationRun } from '../lib/model';
import type { Task } from '../lib/task';
import { openMovies } from './candidates';
import { bestColumns, type ByColumn } from './columns';
import { content } from './content';
import { gather, type Corpus, type Sources } from './corpus';
import { weighEvidence } from './evidence';
import { factorization } from './factorization';
import { digestInputs } from './inputs';
import { becauseOfEvidence } from './opinions';
import type { Predictor } from './predictor';
import { rememberedTask } from './rememberedTask';
import { LIST_LENGTH, shortlist } from './shortlist';
import { userBased } from './userBased';

export type Request = Pick<RecommendationRun, 'algorithm' | 'candidates'>;
export type Suggestion = RecommendationRun['items'][number];
export type Suggestions = Pick<
  RecommendationRun,
  'items' | 'inputs' | 'peerIds'
>;

/** `say` is what a unit of the algorithm's lift is worth, beside the evidence. */
const ALGORITHMS: Record<Algorithm, { predict: Predictor; say: number }> = {
  ucf: { predict: userBased, say: 0.7 },
  content: { predict: content, say: 1.2 },
  mf: { predict: factorization, say: 0.7 },
};

/** A movie that peers average under this is no safe bet. */
const PASS_STARS = 3;

/** The list to show. Ask only if `shortfallOf` finds nothing lacking. */
export function* recommend(
  sources: Sources,
  { algorithm, candidates }: Request,
): Task<Suggestions> {
  const { predict, say } = ALGORITHMS[algorithm];
  const corpus = yield* gather(sources);
  const { score, lift, because } = yield* predict(corpus, corpus.table.owner);
  const isOpen = yield* openMovies(
    corpus,
    id => sources.ratings.has(id) || sources.hidden.has(id),
  );
  const evidenceIn = rememberedTask((all: Corpus) =>
    weighEvidence(all, isOpen),
  );

  function* safeBets() {
    const evidence = yield* evidenceIn(corpus);
    const support: ByColumn = column =>
      !isOpen(column) || corpus.average(column) < PASS_STARS
        ? NaN
        : evidence[column]! + say * lift(column);
    return yield* shortlist(corpus, support, score);
  }

  function* longShots() {
    return yield* top(LIST_LENGTH, score);
  }

  function* likedButUnscored(count: number) {
    const evidence = yield* evidenceIn(corpus);
    return yield* top(count, column =>
      Number.isNaN(score(column)) && corpus.average(column) >= PASS_STARS
        ? evidence[column]!
        : NaN,
    );
  }

  function* top(count: number, valueOf: ByColumn) {
    const best = yield* bestColumns(corpus, count, column =>
      isOpen(column) ? valueOf(column) : NaN,
    );
    return best.map(({ column }) => column);
  }

  const picks = yield* candidates === 'safeBets' ? safeBets() : longShots();
  if (algorithm === 'ucf' && picks.length < LIST_LENGTH) {
    picks.push(...(yield* likedButUnscored(LIST_LENGTH - picks.length)));
  }

  const items: Suggestion[] = [];
  for (const column of picks) {
    const scored = !Number.isNaN(score(column));
    items.push({
      movieId: corpus.movies[column]!.id,
      score: scored ? score(column) : null,
      reason: (scored && because(column)) || becauseOfEvidence(corpus, column),
      raters: corpus.raters(column),
    });
    yield;
  }
  return {
    items,
    inputs: yield* digestInputs(sources),
    peerIds: corpus.table.peers.map(peer => peer.peerId),
  };
}
