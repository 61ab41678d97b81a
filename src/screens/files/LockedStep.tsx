import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Point } from '../../components/Point';
import { useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/files/importFlow';
import { Page } from '../common/Screen';
import { PassphraseField } from './PassphraseField';
import { StepScreen } from './StepScreen';

export function LockedStep({ wrongPassphrase }: StepNamed<'locked'>) {
  const { imports } = useFoyer();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState<string | null>(null);
  const unlock = () => imports.unlock(typed).then(() => setTried(typed));

  return (
    <StepScreen
      title="Restore"
      buttons={
        <Button label="Unlock" disabled={typed === ''} onPress={unlock} />
      }
    >
      <Page>
        <Point
          icon={KeyRound}
          title="This backup is encrypted"
          text="Enter the passphrase you chose when you made it. There is no other way to open it."
        />
        <PassphraseField
          label="Passphrase"
          autoComplete="current-password"
          autoFocus
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={unlock}
          error={
            wrongPassphrase && typed === tried
              ? 'Wrong passphrase. Nothing was changed.'
              : null
          }
        />
      </Page>
    </StepScreen>
  );
}
