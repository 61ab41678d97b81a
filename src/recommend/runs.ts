/** The saved lists: the latest for each algorithm and choice of candidates. */
import { maxBy } from 'es-toolkit/array';
import type { Data } from '../model/data';
import type { RecommendationRun } from '../model/runs';
import { listOf, rowsWhere, withRow } from '../lib/rows';
import { ratingsOf } from '../people/ratingsOf';
import type { Request } from './recommend';

const answers = (
  run: RecommendationRun,
  { algorithm = run.algorithm, candidates = run.candidates }: Partial<Request>,
) => run.algorithm === algorithm && run.candidates === candidates;

export const latestRun = (
  runs: Data['runs'],
  request: Partial<Request> = {},
): RecommendationRun | undefined =>
  maxBy(
    listOf(runs).filter(run => answers(run, request)),
    run => run.computedAt,
  );

/** A list names people and their stars, so it must not outlive their ratings. */
export const holdsPeersOf = (data: Data, run: RecommendationRun) =>
  run.peerIds.every(peerId => ratingsOf(data, peerId).size > 0);

export const keepRun = (data: Data, run: RecommendationRun): Partial<Data> =>
  holdsPeersOf(data, run)
    ? {
        runs: withRow(
          rowsWhere(data.runs, other => !answers(other, run)),
          run.id,
          run,
        ),
      }
    : {};
