import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Calendar } from '../../components/Calendar';
import { Segments } from '../../components/Segments';
import { Stack } from '../../components/Stack';
import { dayOf, formatDay, instantOf } from '../../lib/dates';
import { space } from '../../theme';

const CHOICES = {
  today: 'Today',
  yesterday: 'Yesterday',
  other: 'Earlier',
  none: 'No\u00a0date',
};

export function DayField({
  day,
  today,
  onChange,
}: {
  day: string | null;
  today: string;
  onChange: (day: string | null) => void;
}) {
  const [isBrowsing, setBrowsing] = useState(false);
  const days = {
    today,
    yesterday: dayOf(subDays(instantOf(today), 1).getTime()),
    none: null,
  };
  const quick = (['today', 'yesterday', 'none'] as const).find(
    name => days[name] === day,
  );

  function choose(chosen: string | null) {
    setBrowsing(false);
    onChange(chosen);
  }

  return (
    <Stack gap="xs">
      <AppText variant="small" tone="soft">
        {day ? `Watched on ${formatDay(day)}` : 'Watched some time ago'}
      </AppText>
      <Segments
        label="Day watched"
        options={CHOICES}
        chosen={(!isBrowsing && quick) || 'other'}
        onChoose={name =>
          name === 'other' ? setBrowsing(true) : choose(days[name])
        }
      />
      {isBrowsing && (
        <View style={styles.calendar}>
          <Calendar chosen={day} today={today} onChoose={choose} />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Seven days of a thumb's width need the gutters of a narrow phone.
  calendar: { marginHorizontal: -space.m },
});
