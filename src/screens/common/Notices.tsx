import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';
import { NoticeBar } from '../../components/NoticeBar';
import { useFoyer } from '../../stores/hooks';

export function Notices() {
  const { notices } = useFoyer();
  const { notice, serial } = useStore(notices.state);
  const undo = notice?.undo;

  return (
    notice && (
      // A new portal each time, so that it lies above any open dialog.
      <Portal key={serial}>
        <NoticeBar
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
      </Portal>
    )
  );
}
