import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { useAppNavigation } from '../../navigation/routes';

/** The dialog that asks before a form is left with unsaved changes, by whichever way out. */
export function useDiscardQuestion(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setWayOut(data.action));

  function discard(action: NavigationAction) {
    setWayOut(null);
    navigation.dispatch(action);
  }

  return (
    wayOut && (
      <Dialog
        title="Discard your changes?"
        text="They have not been saved."
        danger
        dismissLabel="Keep editing"
        onDismiss={() => setWayOut(null)}
        confirm={{ label: 'Discard', onPress: () => discard(wayOut) }}
      />
    )
  );
}
