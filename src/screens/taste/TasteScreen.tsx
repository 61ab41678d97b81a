import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useCallback, useState } from 'react';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Stack } from '../../components/Stack';
import { Strip } from '../../components/Strip';
import { diaryYears, tasteOf } from '../../library/taste';
import { useCollections, useResolver, useTask } from '../../stores/hooks';
import { Page, PushedScreen } from '../common/Screen';
import { Charts } from './Charts';
import { Differences, FavouriteDirectors } from './Standouts';
import { Totals } from './Totals';

export function TasteScreen() {
  const data = useCollections('ratings', 'diary');
  const movies = useResolver();
  const years =
    useTask(useCallback(() => diaryYears(data.diary), [data.diary])) ?? [];
  // Not the bare year, because an object lists such keys first, and rising.
  const periodOf = (year: string | null) => `in ${year ?? 'all'}`;
  const [period, setPeriod] = useState(periodOf(null));
  const year = years.find(one => periodOf(one) === period) ?? null;
  const taste = useTask(
    useCallback(() => tasteOf(data, movies, year), [data, movies, year]),
  );

  return (
    <PushedScreen title="Your taste">
      {!taste ? (
        <Loading text="Adding up your movies…" />
      ) : taste.all.movies.length === 0 ? (
        <EmptyState
          icon={ChartColumn}
          title="Nothing to add up yet"
          text="Rate or log a few movies, and see what they say about you."
        />
      ) : (
        <Page>
          <Stack gap="s">
            {years.length > 0 && (
              <Strip>
                <Chips
                  label="Period"
                  options={Object.fromEntries(
                    [null, ...years].map(one => [
                      periodOf(one),
                      one ?? 'All time',
                    ]),
                  )}
                  chosen={periodOf(year)}
                  onChoose={setPeriod}
                />
              </Strip>
            )}
            <Totals taste={taste} />
          </Stack>
          <Charts taste={taste} />
          <FavouriteDirectors taste={taste} />
          <Differences taste={taste} />
        </Page>
      )}
    </PushedScreen>
  );
}
