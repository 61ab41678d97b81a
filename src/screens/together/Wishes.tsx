import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Dialog } from '../../components/Dialog';
import { Segments } from '../../components/Segments';
import { Inline, Stack } from '../../components/Stack';
import { TickBox } from '../../components/TickBox';
import { useLargeText } from '../../components/useLargeText';
import { GENRES } from '../../movies/movie';
import { useData, useFoyer } from '../../stores/hooks';
import { palette, space } from '../../theme';

const AIMS = { leastHappy: 'Least happy person', average: 'Group average' };
const ANY_GENRE = 'Any genre';
const GENRE_OPTIONS = Object.fromEntries(
  [ANY_GENRE, ...GENRES].map(genre => [genre, genre]),
);

export function Wishes({ onChangeGuests }: { onChangeGuests: () => void }) {
  const { state, plan } = useFoyer().together;
  const { guests, aim, rewatch, genre } = useStore(state);
  const peers = useData(data => data.peers);
  const [pickingGenre, setPickingGenre] = useState(false);
  const largeText = useLargeText();

  function pickGenre(picked: string) {
    setPickingGenre(false);
    plan({ genre: picked === ANY_GENRE ? null : picked });
  }

  return (
    <Stack gap="xs" style={styles.wishes}>
      <Inline style={styles.toEdge}>
        <AppText variant="strong" numberOfLines={2} fill>
          {['You', ...guests.map(id => peers.get(id)?.alias)].join(', ')}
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
      <Inline wrap style={styles.toEdge}>
        <Stack fill style={largeText && styles.wholeRow}>
          <TickBox
            label="Allow rewatches"
            ticked={rewatch}
            onChange={ticked => plan({ rewatch: ticked })}
          />
        </Stack>
        <Button
          label={genre ?? ANY_GENRE}
          spoken={`Genre: ${genre ?? ANY_GENRE}`}
          icon={ChevronDown}
          variant="plain"
          compact
          onPress={() => setPickingGenre(true)}
        />
      </Inline>
      {pickingGenre && (
        <Dialog title="Genre" onDismiss={() => setPickingGenre(false)}>
          <Chips
            label="Genre"
            options={GENRE_OPTIONS}
            chosen={genre ?? ANY_GENRE}
            onChoose={pickGenre}
          />
        </Dialog>
      )}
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
  toEdge: { justifyContent: 'flex-end', marginRight: -space.m },
  wholeRow: { minWidth: '100%' },
});
