import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Dialog } from '../../components/Dialog';
import { useFoyer } from '../../stores/hooks';
import type { Step } from '../../stores/files/importFlow';
import { useStepBack } from '../common/useStepBack';
import { ImportedStep, RestoredStep } from './FinishedSteps';
import { LockedStep } from './LockedStep';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { RestoreStep } from './RestoreStep';
import { ReceivedStep, SealedStep } from './SealedSteps';
import { StartStep } from './StartStep';

const HOLDING_A_FILE: Step['name'][] = [
  'question',
  'preview',
  'sealed',
  'locked',
  'restorable',
];

export function ImportScreen() {
  const { imports } = useFoyer();
  const step = useStore(imports.state, state => state.step);
  useEffect(() => imports.reset, [imports]);
  const [asking, setAsking] = useState(false);
  const holdsAnswers = step.name === 'preview' && step.choices.size > 0;
  // Unanswered movies are opened from the Library too, which Back must return to.
  const holdsFile =
    HOLDING_A_FILE.includes(step.name) &&
    (step.name !== 'preview' || !!step.reading);

  function letGo() {
    setAsking(false);
    imports.back();
  }
  useStepBack(holdsFile || holdsAnswers, () =>
    holdsAnswers ? setAsking(true) : letGo(),
  );

  return (
    <>
      <CurrentStep step={step} />
      {asking && holdsAnswers && (
        <Dialog
          title="Discard your answers?"
          text="They have not been saved yet."
          danger
          dismissLabel="Keep going"
          onDismiss={() => setAsking(false)}
          confirm={{ label: 'Discard', onPress: letGo }}
        />
      )}
    </>
  );
}

function CurrentStep({ step }: { step: Step }) {
  switch (step.name) {
    case 'start':
      return <StartStep {...step} />;
    case 'question':
      return <QuestionStep {...step} />;
    case 'preview':
      return <PreviewStep {...step} />;
    case 'imported':
      return <ImportedStep {...step} />;
    case 'sealed':
      return <SealedStep {...step} />;
    case 'received':
      return <ReceivedStep {...step} />;
    case 'locked':
      return <LockedStep {...step} />;
    case 'restorable':
      return <RestoreStep {...step} />;
    case 'restored':
      return <RestoredStep {...step} />;
  }
}
