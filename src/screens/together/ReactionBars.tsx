import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Inline, Stack } from '../../components/Stack';
import { matchPercent } from '../../recommend/scores';
import type { Reaction } from '../../recommend/together';
import { useData } from '../../stores/hooks';
import { corners, palette } from '../../theme';

/** How much each person is expected to like a movie. */
export function ReactionBars({ reactions }: { reactions: Reaction[] }) {
  return (
    <Stack fill gap="xs">
      {reactions.map(reaction => (
        <ReactionBar key={reaction.peerId ?? 'owner'} {...reaction} />
      ))}
    </Stack>
  );
}

function ReactionBar({ peerId, stars, appeal }: Reaction) {
  const face = useData(data => peerId ?? data.profile.peerId);
  const name = useData(data =>
    peerId ? data.peers.get(peerId)?.alias : 'You',
  );
  const percent = matchPercent(appeal);
  const expected = Number.isNaN(percent) ? "can't tell" : `${percent}% match`;
  const verdict = stars ? `rated ${stars}` : expected;
  return (
    <Inline accessible role="img" aria-label={`${name}: ${verdict}`}>
      <PixelAvatar peerId={face} size={16} />
      <AppText variant="tiny" tone="soft" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            appeal < 0 && styles.against,
            { width: `${percent || 0}%` },
          ]}
        />
      </View>
      <AppText
        variant="tiny"
        tone={stars ? 'text' : 'soft'}
        style={styles.verdict}
      >
        {verdict}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  name: { width: '28%' },
  verdict: { minWidth: '24%' },
  track: {
    flex: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: corners.round,
    backgroundColor: palette.line,
  },
  fill: { height: '100%', backgroundColor: palette.gold },
  against: { backgroundColor: palette.danger },
});
