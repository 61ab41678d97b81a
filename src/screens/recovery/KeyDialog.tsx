import KeyRound from 'lucide-react-native/icons/key-round';
import { useStore } from 'zustand';
import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Dialog } from '../../components/Dialog';
import { useQuestion } from '../../components/useQuestion';
import { useAppNavigation } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';

const WORDING = {
  locked: {
    title: 'Your key is locked',
    text: "Foyer needs your secret key for that, and this phone won't hand it over. Try again, then restart the phone. If nothing helps, there are two ways on.",
  },
  missing: {
    title: 'Your key is gone',
    text: 'This phone has lost the secret key that tells people who you are. Your ratings are all here. Exchanges and encrypted backups wait until you choose.',
  },
};

export function KeyDialog() {
  const navigation = useAppNavigation();
  const { identity } = useFoyer();
  const problem = useStore(identity.state, state => state.problem);
  const newPeerId = useQuestion({
    icon: KeyRound,
    danger: true,
    title: 'Take a new peer ID?',
    text: 'Everyone you have met will see you as someone new, with a new avatar. Only an encrypted backup can undo this.',
    answer: 'Take a new ID',
    onConfirm: identity.takeNewPeerId,
  });

  function restore() {
    identity.dismiss();
    navigation.navigate('Import');
  }

  return (
    newPeerId.dialog ||
    (problem && (
      <Dialog
        insistent
        icon={KeyRound}
        {...WORDING[problem]}
        dismissLabel="Not now"
        onDismiss={identity.dismiss}
      >
        <RowCard>
          <PressRow
            label="Restore a backup"
            detail="You stay who you are. Your data goes back to that day."
            onPress={restore}
          />
          <PressRow
            label="Take a new peer ID"
            detail="Your data stays. People see you as someone new."
            onPress={newPeerId.ask}
          />
        </RowCard>
      </Dialog>
    ))
  );
}
