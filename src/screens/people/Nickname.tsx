import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import type { Peer } from '../../model/people';
import { aliasProblem } from '../../people/alias';
import { useFoyer } from '../../stores/hooks';

export function NicknameButton({ peer }: { peer: Peer }) {
  const { people } = useFoyer();
  /** Null while the dialog is closed. */
  const [typed, setTyped] = useState<string | null>(null);
  const problem = typed?.trim() ? aliasProblem(typed, 'a nickname') : null;

  async function save() {
    if (!problem && (await people.setNickname(peer.peerId, typed ?? ''))) {
      setTyped(null);
    }
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Give a nickname"
        onPress={() => setTyped(peer.nickname ?? '')}
      />
      {typed !== null && (
        <Dialog
          title="Give a nickname"
          confirm={{ label: 'Save', onPress: save }}
          onDismiss={() => setTyped(null)}
          insistent
        >
          <TextField
            label="Nickname"
            hint={`Only you see it. Leave it empty to call them ${peer.alias}.`}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={save}
            error={problem}
            autoFocus
            autoCorrect={false}
          />
        </Dialog>
      )}
    </>
  );
}
