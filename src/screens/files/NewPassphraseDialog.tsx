import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import {
  MIN_PASSPHRASE_CHARS,
  passphraseProblem,
} from '../../files/backup/passphrase';
import { Dialog } from '../../components/Dialog';
import { PassphraseField } from './PassphraseField';

export function NewPassphraseDialog({
  onChosen,
  onDismiss,
}: {
  onChosen: (passphrase: string) => void;
  onDismiss: () => void;
}) {
  const [typed, setTyped] = useState('');
  const [retyped, setRetyped] = useState('');
  const [tried, setTried] = useState(false);
  const weakness = passphraseProblem(typed);
  const slip = typed === retyped ? null : 'The two passphrases differ.';

  function submit() {
    setTried(true);
    if (!weakness && !slip) {
      onChosen(typed);
    }
  }

  return (
    <Dialog
      icon={KeyRound}
      title="Encrypted backup"
      text="It holds all your data and your identity, so people still know you on a new phone. Forget the passphrase and nobody can open it."
      confirm={{ label: 'Back up', onPress: submit }}
      onDismiss={onDismiss}
      insistent
    >
      <PassphraseField
        label="Passphrase"
        autoComplete="new-password"
        value={typed}
        onChangeText={setTyped}
        error={tried ? weakness : null}
        hint={`${MIN_PASSPHRASE_CHARS} characters or more. Five unrelated words work well.`}
      />
      <PassphraseField
        label="Passphrase again"
        autoComplete="new-password"
        value={retyped}
        onChangeText={setRetyped}
        onSubmitEditing={submit}
        error={tried ? slip : null}
      />
    </Dialog>
  );
}
