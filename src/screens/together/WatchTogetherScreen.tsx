import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useFoyer } from '../../stores/hooks';
import { PushedScreen } from '../common/Screen';
import { GroupPicks } from './GroupPicks';
import { GuestList } from './GuestList';

export function WatchTogetherScreen() {
  const { together } = useFoyer();
  const guests = useStore(together.state, state => state.guests.length);
  const [choosing, setChoosing] = useState(guests === 0);
  return (
    <PushedScreen
      title="Watch together"
      footer={
        choosing &&
        guests > 0 && (
          <Button
            label={`Find movies for the ${guests + 1} of you`}
            onPress={() => setChoosing(false)}
          />
        )
      }
    >
      {choosing ? (
        <GuestList />
      ) : (
        <GroupPicks onChangeGuests={() => setChoosing(true)} />
      )}
    </PushedScreen>
  );
}
