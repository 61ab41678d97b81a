import { useEffect, useState } from 'react';
import { useFoyer } from '../../stores/hooks';
import { useStepBack } from '../common/useStepBack';
import { GroupPicks } from './GroupPicks';
import { GuestList } from './GuestList';
import { Vote } from './Vote';

export function WatchTogetherScreen() {
  const { dropEarlierNight } = useFoyer().together;
  useEffect(dropEarlierNight, [dropEarlierNight]);
  const [step, setStep] = useState<'guests' | 'picks' | 'vote'>('guests');
  useStepBack(step !== 'guests', () =>
    setStep(step === 'vote' ? 'picks' : 'guests'),
  );

  switch (step) {
    case 'guests':
      return <GuestList onDone={() => setStep('picks')} />;
    case 'picks':
      return (
        <GroupPicks
          onChangeGuests={() => setStep('guests')}
          onVote={() => setStep('vote')}
        />
      );
    case 'vote':
      return <Vote />;
  }
}
