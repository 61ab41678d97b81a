import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { min } from 'date-fns/min';
import { startOfMonth } from 'date-fns/startOfMonth';
import { range } from 'es-toolkit/math';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf, formatDay, instantOf } from '../lib/dates';
import { corners, palette } from '../theme';
import { Announced } from './Announced';
import { AppText } from './AppText';
import type { IconShape } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

interface Choice {
  /** Days are written as `2026-01-13`. */
  chosen: string | null;
  /** The last day that can be chosen. */
  today: string;
  onChoose: (day: string) => void;
}

/** A month of days to choose from. It needs seven thumbs' width. */
export function Calendar(choice: Choice) {
  const lastMonth = startOfMonth(instantOf(choice.today));
  const [month, setMonth] = useState(
    startOfMonth(instantOf(choice.chosen ?? choice.today)),
  );
  const dates = eachDayOfInterval({ start: month, end: endOfMonth(month) });
  const blanks = getISODay(month) - 1;

  const turn = (icon: IconShape, label: string, months: number) => (
    <IconButton
      icon={icon}
      label={label}
      tone="soft"
      disabled={months > 0 && month >= lastMonth}
      onPress={() => setMonth(min([addMonths(month, months), lastMonth]))}
    />
  );

  return (
    <View role="group" aria-label="Calendar">
      <View style={styles.row}>
        {turn(ChevronsLeft, 'Previous year', -12)}
        {turn(ChevronLeft, 'Previous month', -1)}
        <Announced variant="strong" centered fill>
          {format(month, 'MMMM yyyy')}
        </Announced>
        {turn(ChevronRight, 'Next month', 1)}
        {turn(ChevronsRight, 'Next year', 12)}
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(name => (
          <AppText key={name} variant="tiny" tone="quiet" centered fill>
            {name}
          </AppText>
        ))}
      </View>
      {range(-blanks, dates.length, 7).map(monday => (
        <View key={monday} style={styles.row}>
          {range(monday, monday + 7).map(at => (
            <View key={at} style={styles.cell}>
              {dates[at] && <Day date={dates[at]} {...choice} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Day({ date, chosen, today, onChoose }: Choice & { date: Date }) {
  const day = dayOf(date.getTime());
  return (
    <Tappable
      role="radio"
      label={formatDay(day)}
      aria-checked={day === chosen}
      disabled={day > today}
      onPress={() => onChoose(day)}
      style={[styles.day, day === chosen && styles.chosen]}
    >
      <AppText
        tone={day === chosen ? 'ink' : day === today ? 'gold' : 'text'}
        maxFontSizeMultiplier={1.6}
        centered
      >
        {date.getDate()}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  day: { borderRadius: corners.regular },
  chosen: { backgroundColor: palette.gold },
});
