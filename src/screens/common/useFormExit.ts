import { useEffect, useState } from 'react';
import { useGoBack } from '../../navigation/routes';
import { useDiscardQuestion } from './useDiscardQuestion';

/** Leaves a form once it is saved, and asks first if it is left in any other way. */
export function useFormExit(hasChanges: boolean) {
  const goBack = useGoBack();
  const [isSaved, setSaved] = useState(false);
  const discardQuestion = useDiscardQuestion(hasChanges && !isSaved);
  useEffect(() => {
    if (isSaved) {
      goBack();
    }
  }, [isSaved, goBack]);
  return { setSaved, discardQuestion };
}
