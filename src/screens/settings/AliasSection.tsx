import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Card, Section } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Inline, Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { TextField } from '../../components/TextField';
import { useData } from '../../stores/hooks';
import { useAliasField } from '../common/useAliasField';

export function AliasSection() {
  const { alias, peerId } = useData(data => data.profile);
  const [editing, setEditing] = useState(false);
  return (
    <Section
      title="You"
      note="People you have met know you by your peer ID, whatever your alias."
    >
      <Tappable
        label={`Change alias, ${alias}`}
        onPress={() => setEditing(true)}
      >
        <Card>
          <Inline gap="m">
            <PixelAvatar peerId={peerId} size={48} />
            <Stack fill>
              <AppText variant="title">{alias}</AppText>
              <AppText variant="small" tone="soft">
                Peer ID {peerId.slice(0, 8)}…
              </AppText>
            </Stack>
            <Icon shape={Pencil} tone="quiet" />
          </Inline>
        </Card>
      </Tappable>
      {editing && <AliasDialog onClose={() => setEditing(false)} />}
    </Section>
  );
}

function AliasDialog({ onClose }: { onClose: () => void }) {
  const { field, save } = useAliasField(onClose);
  return (
    <Dialog
      title="Change alias"
      icon={Pencil}
      confirm={{ label: 'Save', onPress: save }}
      onDismiss={onClose}
      insistent
    >
      <TextField {...field} autoFocus />
    </Dialog>
  );
}
