import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/importFlow';
import { StepScreen } from './StepScreen';

export function QuestionStep({ question }: StepNamed<'question'>) {
  const { imports } = useFoyer();
  return (
    <StepScreen
      buttons={
        <Button label="Cancel" variant="neutral" onPress={imports.reset} />
      }
    >
      <EmptyState
        icon={CircleQuestionMark}
        title="A question first"
        text={question.message}
      >
        {Object.entries(question.options).map(([answer, label]) => (
          <Button
            key={answer}
            label={label}
            variant="outlined"
            onPress={() => imports.answer(answer)}
          />
        ))}
      </EmptyState>
    </StepScreen>
  );
}
