import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Announced } from '../../components/Announced';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Inline, Stack } from '../../components/Stack';
import { useFoyer } from '../../stores/hooks';
import { sizes } from '../../theme';
import { PushedScreen } from '../common/Screen';

/** One step of an import or a restore. While it works, progress takes its buttons' place. */
export function StepScreen({
  title = 'Import or restore',
  buttons,
  children,
}: {
  title?: string;
  buttons: ReactNode;
  children: ReactNode;
}) {
  return (
    <PushedScreen
      title={title}
      footer={<UnlessWorking>{buttons}</UnlessWorking>}
    >
      {children}
    </PushedScreen>
  );
}

function UnlessWorking({ children }: { children: ReactNode }) {
  const { imports } = useFoyer();
  const { progress, saving } = useStore(imports.state);
  return progress ? (
    <Inline gap="l" style={styles.working}>
      <Stack gap="s" fill>
        <Announced tone="soft">{progress.label}</Announced>
        <ProgressBar {...progress} />
      </Stack>
      {!saving && (
        <Button label="Cancel" variant="neutral" onPress={imports.cancel} />
      )}
    </Inline>
  ) : (
    children
  );
}

const styles = StyleSheet.create({
  working: { minHeight: sizes.button },
});
