import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { effectsOf } from '../../files/import/effects';
import { counted, sentences } from '../../lib/text';
import { useGoBack } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/files/importFlow';

/** Names just what a tap would store. */
export function ImportButton({ plan, prepared }: StepNamed<'preview'>) {
  const goBack = useGoBack();
  const { imports } = useFoyer();
  const { movies, waiting, garbled } = effectsOf(plan);
  const label =
    (movies > 0 && `Import ${counted(movies, 'movie')}`) ||
    (plan.answers.length > 0 && 'Save my answers') ||
    (plan.unanswered !== prepared.base.unanswered &&
      (waiting > 0 ? 'Keep for later' : 'Finish'));
  const remark = sentences(
    waiting > 0 && `${counted(waiting, 'movie')} can wait for your answer.`,
    garbled > 0 && `${counted(garbled, 'unreadable title')} will be left out.`,
    !label && plan.doubtful.length === 0 && 'This file would change nothing.',
  );
  return (
    <>
      {remark !== '' && (
        <AppText variant="small" tone="soft" centered>
          {remark}
        </AppText>
      )}
      {label ? (
        <Button label={label} onPress={imports.confirm} />
      ) : (
        <Button label="Close" variant="neutral" onPress={goBack} />
      )}
    </>
  );
}
