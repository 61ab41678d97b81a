import { RowCard } from '../../components/Card';
import { FactRow } from '../../components/CardRows';
import { effectsOf } from '../../files/import/effects';
import type { Plan } from '../../files/import/plan';
import { formatCount } from '../../lib/text';

const LABELS = {
  ratings: 'Ratings',
  diary: 'Diary entries',
  notes: 'Notes',
  seen: 'Marked as seen',
  listed: 'Added to watchlist',
  unlisted: 'Taken off watchlist',
  waiting: 'Kept to answer later',
  leftOut: 'Left out',
};

export function Effects({ plan }: { plan: Plan }) {
  const effects = effectsOf(plan);
  const shown = (Object.keys(LABELS) as (keyof typeof LABELS)[]).filter(
    one => effects[one] > 0,
  );
  return (
    shown.length > 0 && (
      <RowCard>
        {shown.map(one => (
          <FactRow
            key={one}
            label={LABELS[one]}
            value={formatCount(effects[one])}
          />
        ))}
      </RowCard>
    )
  );
}
