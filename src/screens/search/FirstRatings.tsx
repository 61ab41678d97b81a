import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/routes';
import { MIN_RATINGS } from '../../recommend/needs';
import { useData } from '../../stores/hooks';
import { sizes } from '../../theme';

/** Counts towards the ratings that recommendations need, and then leads to them. */
export function FirstRatings() {
  const navigation = useAppNavigation();
  const count = useData(data => data.ratings.size);
  return count < MIN_RATINGS ? (
    <Stack gap="s" style={styles.count}>
      <AppText role="status" aria-live="polite" variant="small" tone="soft">
        <AppText variant="small" tone="gold">
          {count} of {MIN_RATINGS}
        </AppText>{' '}
        rated for recommendations
      </AppText>
      <ProgressBar label="Your first ratings" done={count / MIN_RATINGS} />
    </Stack>
  ) : (
    <Button
      label="Get recommendations"
      onPress={() => navigation.popTo('Tabs', { screen: 'Recommendations' })}
    />
  );
}

const styles = StyleSheet.create({
  count: { minHeight: sizes.button, justifyContent: 'center' },
});
