import { useState } from 'react';
import { wasPrivate } from '../../library/ratingRules';
import { useData, useResolver } from '../../stores/hooks';

/** Whether the next rating of an unrated movie would be shared, and the owner's say in that. */
export function useShareChoice(movieId: string) {
  const [choice, choose] = useState<boolean>();
  const movie = useResolver().get(movieId);
  const isRated = useData(data => data.ratings.has(movieId));
  const byDefault = useData(
    data => !isRated && data.profile.defaultShare && !wasPrivate(data)(movie),
  );
  // A choice is for one rating, and must not outlive its deletion.
  if (isRated && choice !== undefined) {
    choose(undefined);
  }
  return { willShare: choice ?? byDefault, choice, choose };
}
