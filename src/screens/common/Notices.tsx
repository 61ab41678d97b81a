import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { NoticeBar } from '../../components/NoticeBar';
import { useFoyer } from '../../stores/hooks';

/** A notice younger than this is about the act that closed its screen. */
const ARRIVAL_MS = 1000;

function useNoticeBar() {
  const { notices } = useFoyer();
  const { notice, serial } = useStore(notices.state);
  const undo = notice?.undo;
  const bar = notice && (
    <NoticeBar
      key={serial}
      text={notice.text}
      isError={notice.isError}
      onDismiss={notices.dismiss}
      onUndo={
        undo &&
        (() => {
          notices.dismiss();
          undo();
        })
      }
    />
  );
  return { bar, isError: !!notice?.isError };
}

/** Elsewhere, an Undo would change what the owner can no longer see. */
function useDismissOnLeaving() {
  const { notices } = useFoyer();
  const notice = useStore(notices.state, state => state.notice);
  useFocusEffect(
    useCallback(() => {
      const arrivedAt = Date.now();
      return () => {
        if (Date.now() - arrivedAt > ARRIVAL_MS) {
          notices.dismissIf(shown => shown === notice && !shown.isError);
        }
      };
    }, [notices, notice]),
  );
}

/** Under a screen's content, so that its main button and the tabs keep their place. */
export function ScreenNotice() {
  const { bar, isError } = useNoticeBar();
  useDismissOnLeaving();
  return useIsFocused() && !isError && bar;
}

/** Under the whole app, so that no dialog hides it. */
export function ErrorNotice() {
  const { bar, isError } = useNoticeBar();
  return isError && <SafeAreaView edges={['bottom']}>{bar}</SafeAreaView>;
}
