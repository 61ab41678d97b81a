import { eachInSteps, type Task } from '../../lib/task';
import { PASS_STARS } from '../../model/values';
import { distanceFrom } from '../features/labels';
import type { Trainset } from '../features/trainset';
import { MAX_DISTANCE } from './likeness';
import type { RatedMovie, Reason } from './reason';

const PANNED = 4;

/** For a low prediction: the nearest movie that the owner disliked, if any is near. */
export function* reasonAgainst(
  { owner, movies, labels }: Trainset,
  item: number,
): Task<Reason> {
  const distanceTo = distanceFrom(labels, item);
  const { axes, acclaim = Infinity } = movies[item]!;
  let disliked: RatedMovie | undefined;
  let nearest = MAX_DISTANCE;
  yield* eachInSteps(Array.from(owner.items), (other, at) => {
    const [movie, stars] = [movies[other]!, owner.stars[at]!];
    if (
      stars < PASS_STARS &&
      axes &&
      movie.axes &&
      distanceTo(other) < nearest
    ) {
      nearest = distanceTo(other);
      disliked = { item: other, movie, stars };
    }
  });
  return { kind: 'against', disliked, panned: acclaim <= PANNED };
}
