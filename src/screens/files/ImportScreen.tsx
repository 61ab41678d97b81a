import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useFoyer } from '../../stores/hooks';
import { ImportedStep, RestoredStep } from './FinishedSteps';
import { LockedStep } from './LockedStep';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { RestoreStep } from './RestoreStep';
import { StartStep } from './StartStep';

export function ImportScreen() {
  const { imports } = useFoyer();
  const step = useStore(imports.state, state => state.step);
  useEffect(() => imports.reset, [imports]);

  switch (step.name) {
    case 'start':
      return <StartStep {...step} />;
    case 'question':
      return <QuestionStep {...step} />;
    case 'preview':
      return <PreviewStep {...step} />;
    case 'imported':
      return <ImportedStep {...step} />;
    case 'locked':
      return <LockedStep {...step} />;
    case 'restorable':
      return <RestoreStep {...step} />;
    case 'restored':
      return <RestoredStep {...step} />;
  }
}
