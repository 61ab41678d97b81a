import { StyleSheet } from 'react-native';
import { Announced } from '../../components/Announced';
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
      <Announced tone="soft">{`${count} of ${MIN_RATINGS} rated for recommendations`}</Announced>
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
