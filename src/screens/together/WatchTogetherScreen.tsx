import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useFoyer } from '../../stores/hooks';
import { PushedScreen } from '../common/Screen';
import { useStepBack } from '../common/useStepBack';
import { GroupPicks } from './GroupPicks';
import { GuestList } from './GuestList';

export function WatchTogetherScreen() {
  const { together } = useFoyer();
  const guests = useStore(together.state, state => state.guests.length);
  const [choosing, setChoosing] = useState(true);
  useStepBack(!choosing, () => setChoosing(true));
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
