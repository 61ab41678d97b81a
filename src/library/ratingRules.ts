/** The rules of docs/adr/0007, which `editRatings` applies. */
import { once } from 'es-toolkit/function';
import { compareMoments } from '../lib/dates';
import type { OwnData } from '../model/data';
import type { MyRating, Tombstone } from '../model/library';
import type { MovieName } from '../movies/movie';
import { derivedIdOf } from '../movies/movieId';

/** What it leaves out stays as it is. */
export interface Update extends Partial<Omit<MyRating, 'revision'>> {
  movieId: string;
  /** The owner chose `shared` for this very rating. */
  ownersChoice?: boolean;
  /** The movie's id, title, year or genres have changed. */
  factsChanged?: boolean;
}

export type Sharing = 'shared' | 'private' | 'privateByDefault';

export const sharingOf = ({ shared, privateByDefault }: Update): Sharing =>
  shared ? 'shared' : privateByDefault ? 'privateByDefault' : 'private';

/** Only the owner's choice shares: any other edit that disagrees with the past makes it private. */
export function sharingAfter(past: Sharing | undefined, edit: Update): Sharing {
  if (edit.shared === undefined) {
    return past ?? 'private';
  }
  const asked = sharingOf(edit);
  return edit.ownersChoice || !past || asked === past ? asked : 'private';
}

/**
 * Tells whether an unrated movie's last rating was private: under this id, under
 * another id of the same `name`, or on either side of a correction.
 */
export function wasPrivate({
  ratings,
  tombstones,
}: Pick<OwnData, 'ratings' | 'tombstones'>) {
  const privateNames = once(() => {
    const names = new Set<string>();
    const add = ({ movieId, sharedAs = [], name }: Tombstone) =>
      sharedAs.concat(movieId, name ?? []).forEach(id => names.add(id));
    ratings.forEach(one => !one.shared && one.sharedAs && add(one));
    tombstones.forEach(
      (one, id) => !one.shared && !ratings.has(id) && add(one),
    );
    return names;
  });
  return (movie: MovieName, formerIds: string[] = []) =>
    formerIds
      .concat(movie.id, derivedIdOf(movie))
      .some(id => ratings.get(id)?.shared === false || privateNames().has(id));
}

export type Version = Pick<
  MyRating,
  'stars' | 'ratedAt' | 'updatedAt' | 'givenAt'
>;

/** Stars that come back or move remember when they were first given. */
export const newVersion = (
  stars: number,
  from: Update,
  updatedAt: number,
): Version => ({
  stars,
  ratedAt: from.ratedAt ?? null,
  updatedAt,
  givenAt: from.givenAt ?? from.updatedAt,
});

/** `updatedAt` follows the stars. A rating that is put back also brings its own dates. */
export function versionAfter(
  old: Version | undefined,
  edit: Update,
  updatedAt: number,
) {
  if (edit.stars && edit.stars !== old?.stars) {
    return newVersion(edit.stars, edit, updatedAt);
  }
  return old && edit.updatedAt
    ? newVersion(old.stars, edit, old.updatedAt)
    : old;
}

export const whenGiven = ({ givenAt, updatedAt }: Version) =>
  givenAt ?? updatedAt;

/** Stars tapped here go by `whenGiven`, which no clock sets back. A file's go by its day. */
export function laterGiven(a: MyRating, b: MyRating) {
  const bothTapped = [a, b].every(({ ratedAt }) => typeof ratedAt === 'number');
  const lead = bothTapped ? 0 : compareMoments(a.ratedAt ?? 0, b.ratedAt ?? 0);
  return (lead || whenGiven(a) - whenGiven(b) || a.revision - b.revision) > 0
    ? a
    : b;
}
