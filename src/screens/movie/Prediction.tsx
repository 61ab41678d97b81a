import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Stack } from '../../components/Stack';
import { canPredict, predictionFor } from '../../recommend/aboutMovie';
import { useFoyer, useJob } from '../../stores/hooks';
import { palette, space } from '../../theme';
import { ScoreMark, starScore } from '../common/ScoreMark';

/** Made once, in a space kept for it, so that the stars below never move. */
export function Prediction({ movieId }: { movieId: string }) {
  const { data, recommendations } = useFoyer();
  const [expected] = useState(() => canPredict(data.get(), movieId));
  const { result: prediction, isCurrent } = useJob(
    useCallback(
      signal =>
        recommendations.ask(sources => predictionFor(sources, movieId), signal),
      [recommendations, movieId],
    ),
  );
  const otherwise = isCurrent
    ? 'Too little is known to predict your stars'
    : 'Predicting your stars…';
  return (
    expected && (
      <Stack accessible style={styles.prediction}>
        {prediction && (
          <ScoreMark {...starScore(prediction.stars, 'predicted for you')} />
        )}
        <AppText variant="small" tone="soft">
          {prediction?.reason ?? otherwise}
        </AppText>
      </Stack>
    )
  );
}

const styles = StyleSheet.create({
  prediction: {
    minHeight: 56,
    justifyContent: 'center',
    paddingLeft: space.m,
    borderLeftWidth: 1,
    borderColor: palette.gold,
  },
});
