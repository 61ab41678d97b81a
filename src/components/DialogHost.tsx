import { without } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The ids of the open dialogs, topmost last. */
const OpenDialogs = createContext<
  [string[], Dispatch<SetStateAction<string[]>>]
>([[], noop]);

/** Holds the screens that dialogs open over. */
export function DialogHost({ children }: { children: ReactNode }) {
  const state = useState<string[]>([]);
  const [open] = state;
  return (
    <OpenDialogs value={state}>
      <Layer isCovered={open.length > 0}>{children}</Layer>
    </OpenDialogs>
  );
}

/** Counts the caller as an open dialog, and says whether a later one covers it. */
export function useIsDialogCovered() {
  const id = useId();
  const [open, setOpen] = use(OpenDialogs);
  useEffect(() => {
    setOpen(ids => [...ids, id]);
    return () => setOpen(ids => without(ids, id));
  }, [id, setOpen]);
  return open.slice(0, -1).includes(id);
}

/** TalkBack ignores `aria-modal`, so what a dialog covers must hide itself. */
export function Layer({
  isCovered,
  children,
}: {
  isCovered: boolean;
  children: ReactNode;
}) {
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
