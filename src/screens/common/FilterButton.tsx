import Funnel from 'lucide-react-native/icons/funnel';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import { IconButton } from '../../components/IconButton';

/** Brings out a list's filters. Putting them away clears them, so none works unseen. */
export function FilterButton({
  isOpen,
  onOpen,
  onClear,
}: {
  isOpen: boolean;
  onOpen: () => void;
  onClear: () => void;
}) {
  return isOpen ? (
    <IconButton
      icon={FunnelX}
      tone="gold"
      label="Clear filters"
      onPress={onClear}
    />
  ) : (
    <IconButton icon={Funnel} tone="soft" label="Filter" onPress={onOpen} />
  );
}
