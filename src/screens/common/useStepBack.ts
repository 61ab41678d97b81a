import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '../../navigation/routes';

/** While a screen has an earlier step, the arrow, the swipe and Android's button lead to that. */
export function useStepBack(hasEarlierStep: boolean, stepBack: () => void) {
  const navigation = useAppNavigation();
  usePreventRemove(hasEarlierStep, ({ data: { action } }) =>
    // A screen above this one may be leaving for a tab, which is not a step back.
    action.type === 'POP_TO' ? navigation.dispatch(action) : stepBack(),
  );
}
