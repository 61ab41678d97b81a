import { useIsFocused } from '@react-navigation/native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { NoticeBar } from '../../components/NoticeBar';
import { useFoyer } from '../../stores/hooks';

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

/** Under a screen's content, so that its main button and the tabs keep their place. */
export function ScreenNotice() {
  const { bar, isError } = useNoticeBar();
  return useIsFocused() && !isError && bar;
}

/** Under the whole app, so that no dialog hides it. */
export function ErrorNotice() {
  const { bar, isError } = useNoticeBar();
  return isError && <SafeAreaView edges={['bottom']}>{bar}</SafeAreaView>;
}
