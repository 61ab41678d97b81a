import { format } from 'date-fns/format';
import { Bars, Columns, type Bar } from '../../components/Bars';
import { RowCard, Section } from '../../components/Card';
import { useFirstFew } from '../../components/useFirstFew';
import { instantOf } from '../../lib/dates';
import { counted } from '../../lib/text';
import type { Group, Taste } from '../../library/taste';
import { languageName } from '../common/movieWords';
import { useGroupLink } from './useGroupLink';

export function Charts({ taste }: { taste: Taste }) {
  const { year, undated, periods, decades, genres, languages } = taste;
  const linkTo = useGroupLink(taste);
  const barOf = (group: Group): Bar => ({
    name: group.name,
    count: group.movies.length,
    detail: group.rated ? `avg ${group.mean.toFixed(1)}` : undefined,
    ...linkTo(group),
  });
  const monthBarOf = (month: Group) =>
    barOf({ ...month, name: format(instantOf(`${month.name}-01`), 'MMM') });

  return (
    <>
      <OverTime
        title={year ? 'By month watched' : 'By year watched'}
        bars={periods.map(year ? monthBarOf : barOf)}
        note={
          undated > 0
            ? `${counted(undated, 'movie has', 'movies have')} no day in your diary.`
            : undefined
        }
      />
      <OverTime title="By decade" bars={decades.map(barOf)} />
      <Ranking title="By genre" bars={genres.map(barOf)} />
      <Ranking
        title="By language"
        bars={languages.map(group =>
          barOf({ ...group, name: languageName(group.name) || group.name }),
        )}
      />
    </>
  );
}

function OverTime({
  title,
  bars,
  note,
}: {
  title: string;
  bars: Bar[];
  note?: string;
}) {
  return (
    bars.length > 0 && (
      <Section title={title} note={note}>
        <RowCard>
          <Columns bars={bars} />
        </RowCard>
      </Section>
    )
  );
}

function Ranking({ title, bars }: { title: string; bars: Bar[] }) {
  const { shown, more } = useFirstFew(bars, title);
  return (
    bars.length > 0 && (
      <Section title={title}>
        <RowCard>
          <Bars bars={shown} />
          {more}
        </RowCard>
      </Section>
    )
  );
}
