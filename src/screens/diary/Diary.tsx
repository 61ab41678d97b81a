import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListHeader } from '../../components/ListHeader';
import { Inline } from '../../components/Stack';
import { formatMonth } from '../../lib/dates';
import { counted } from '../../lib/text';
import {
  diaryEntries,
  diaryOrders,
  underMonths,
  type DiaryMonth,
} from '../../library/diary';
import type { Entry } from '../../library/sortAndFilter';
import type { Viewing } from '../../model/library';
import { useData } from '../../stores/hooks';
import { palette, space } from '../../theme';
import { NoMatches } from '../common/NoMatches';
import { useSortedList } from '../common/useSortedList';
import { DiaryRow } from './DiaryRow';

type Line = DiaryMonth | Entry<Viewing>;

const countedEntries = (count: number) => counted(count, 'entry', 'entries');
const keyOf = (line: Line) =>
  'row' in line ? line.row.id : `in ${line.month}`;
const kindOf = (line: Line) => ('row' in line ? 'entry' : 'month');
const draw = ({ item }: { item: Line }) =>
  'row' in item ? (
    <DiaryRow movie={item.movie} viewing={item.row} />
  ) : (
    <MonthHeading {...item} />
  );

export function Diary() {
  const diary = useData(data => data.diary);
  const logged = useMemo(() => diaryEntries(diary), [diary]);
  const { entries, controlsBeside } = useSortedList(
    logged,
    diaryOrders,
    'Filter your diary',
  );
  const lines = useMemo(() => underMonths(entries), [entries]);
  return logged.size === 0 ? (
    <EmptyState
      icon={NotebookPen}
      title="Your diary is empty"
      text="Open a movie and tap Watched today, or log any day with a note. It is never sent to anyone."
    />
  ) : (
    <List
      data={lines}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={draw}
      ListHeaderComponent={
        <ListHeader>
          {controlsBeside(countedEntries(entries.length))}
        </ListHeader>
      }
      ListEmptyComponent={NoMatches}
    />
  );
}

function MonthHeading({ month, count }: DiaryMonth) {
  return (
    <Inline wrap accessible role="heading" style={styles.month}>
      <AppText variant="strong" tone="gold">
        {month ? formatMonth(month) : 'No date'}
      </AppText>
      <AppText variant="small" tone="soft">
        {countedEntries(count)}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  month: {
    justifyContent: 'space-between',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.row,
  },
});
