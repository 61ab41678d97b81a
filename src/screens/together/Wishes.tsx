import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Segments } from '../../components/Segments';
import { Inline, Stack } from '../../components/Stack';
import { nameOf } from '../../people/alias';
import { useData, useFoyer } from '../../stores/hooks';
import { palette, space } from '../../theme';
import { FilterBar } from '../common/FilterBar';

const AIMS = { leastHappy: 'Least happy person', average: 'Group average' };

export function Wishes({ onChangeGuests }: { onChangeGuests: () => void }) {
  const { state, plan } = useFoyer().together;
  const { guests, aim, filter, ...wishes } = useStore(state);
  const peers = useData(data => data.peers);
  const maxSeen = Math.min(wishes.maxSeen, guests.length);
  return (
    <Stack style={styles.wishes}>
      <Inline style={styles.toEdge}>
        <AppText variant="strong" numberOfLines={1} fill>
          {['You', ...guests.map(id => nameOf(peers.get(id)))].join(', ')}
        </AppText>
        <Button
          label="Change"
          spoken="Change who is here"
          variant="plain"
          compact
          onPress={onChangeGuests}
        />
      </Inline>
      <Segments
        label="Rank for"
        options={AIMS}
        chosen={aim}
        onChoose={chosen => plan({ aim: chosen })}
      />
      <Inline style={styles.toEdge}>
        <Announced fill>
          {maxSeen === 0
            ? 'Nobody has seen it'
            : `At most ${maxSeen} ${maxSeen === 1 ? 'has' : 'have'} seen it`}
        </Announced>
        <IconButton
          icon={Minus}
          label="Fewer may have seen it"
          disabled={maxSeen === 0}
          onPress={() => plan({ maxSeen: maxSeen - 1 })}
        />
        <IconButton
          icon={Plus}
          label="More may have seen it"
          disabled={maxSeen === guests.length}
          onPress={() => plan({ maxSeen: maxSeen + 1 })}
        />
      </Inline>
      <FilterBar filter={filter} onChange={next => plan({ filter: next })} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  wishes: {
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  toEdge: { gap: 0, marginRight: -space.m },
});
