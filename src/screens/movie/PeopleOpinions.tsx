import { meanBy } from 'es-toolkit/math';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard, Section } from '../../components/Card';
import { FactRow } from '../../components/CardRows';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Stars } from '../../components/Stars';
import { Tappable } from '../../components/Tappable';
import { useFirstFew } from '../../components/useFirstFew';
import { counted, spokenStars } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { nameOf } from '../../people/alias';
import { peerOpinions } from '../../people/peerOpinions';
import { useCollectedReady, useCollections } from '../../stores/hooks';
import { space } from '../../theme';

const TITLE = 'People you met';

export function PeopleOpinions({ movieId }: { movieId: string }) {
  const navigation = useAppNavigation();
  const data = useCollections('peers', 'peerRatings');
  const opinions = useMemo(() => peerOpinions(data, movieId), [data, movieId]);
  const { shown, more } = useFirstFew(opinions, TITLE);
  const none = useCollectedReady() ? 'Nobody has rated it yet.' : 'Reading…';
  if (opinions.length === 0) {
    return <Section title={TITLE} note={none} />;
  }
  const average = meanBy(opinions, ({ stars }) => stars).toFixed(1);
  return (
    <Section title={TITLE}>
      <RowCard>
        <FactRow
          label={counted(opinions.length, 'rating')}
          value={`${average} on average`}
        />
        {shown.map(({ peer, stars }) => (
          <Tappable
            key={peer.peerId}
            label={`${nameOf(peer)}, ${spokenStars(stars)}`}
            onPress={() =>
              navigation.navigate('PeerDetail', { peerId: peer.peerId })
            }
            style={styles.person}
          >
            <PixelAvatar peerId={peer.peerId} size={24} />
            <AppText numberOfLines={1} fill>
              {nameOf(peer)}
            </AppText>
            <Stars stars={stars} />
          </Tappable>
        ))}
        {more}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
  },
});
