import { StyleSheet } from 'react-native';
import { formatCount } from '../lib/text';
import { AppText } from './AppText';
import { Inline, Stack } from './Stack';
import { useLargeText } from './useLargeText';

interface Figure {
  count: number;
  of: string;
  quiet?: boolean;
}

/** A few counts side by side, each over its caption. Large text gives each a line. */
export function Figures({ figures }: { figures: Figure[] }) {
  const listed = useLargeText();
  const [Group, Pair] = listed ? [Stack, Inline] : [Inline, Stack];
  return (
    <Group style={!listed && styles.level}>
      {figures.map(({ count, of, quiet = count === 0 }) => (
        <Pair
          key={of}
          fill={!listed}
          accessible
          role="img"
          aria-label={`${formatCount(count)} ${of}`}
        >
          <AppText variant="display" tone={quiet ? 'quiet' : 'gold'} centered>
            {formatCount(count)}
          </AppText>
          <AppText
            variant="small"
            tone="soft"
            centered={!listed}
            fill={listed}
            style={!listed && styles.caption}
          >
            {of}
          </AppText>
        </Pair>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  level: { alignItems: 'flex-start' },
  caption: { alignSelf: 'center', maxWidth: 92 },
});
