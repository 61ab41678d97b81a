import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/files/importFlow';
import { Page } from '../common/Screen';
import { OptionRows } from './OptionRows';
import { StepScreen } from './StepScreen';

export function QuestionStep({ question }: StepNamed<'question'>) {
  const { imports } = useFoyer();
  return (
    <StepScreen
      buttons={
        <Button label="Go back" variant="neutral" onPress={imports.back} />
      }
    >
      <Page key={question.topic}>
        <Section title="A question first">
          <AppText variant="title">{question.message}</AppText>
        </Section>
        <Section note="You can change your answer in the preview.">
          <OptionRows
            options={question.options}
            onChoose={value => imports.answer(question.topic, value)}
          />
        </Section>
      </Page>
    </StepScreen>
  );
}
