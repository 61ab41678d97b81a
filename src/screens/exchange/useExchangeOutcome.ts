import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { explain } from '../../exchange/outcomes';
import { useAppNavigation } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';

/** The exchange stays on behind other screens, so its ending must reach the owner there. */
export function useExchangeOutcome() {
  const { exchange, notices } = useFoyer();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      exchange.state.subscribe(({ encounter }, before) => {
        if (!encounter?.outcome || encounter === before.encounter) {
          return;
        }
        const { outcome, outgoing, sessionId } = encounter;
        if (outcome === 'done') {
          navigation.navigate('ExchangeResult', { sessionId });
        } else if (
          !navigation.isFocused() &&
          (outcome !== 'cancelled' || outgoing)
        ) {
          const { message, advice } = explain(outcome, outgoing);
          notices.show({ text: `${message}. ${advice}` });
        }
      }),
    [exchange, navigation, notices],
  );

  const isInView = useIsFocused();
  useEffect(() => exchange.setInView(isInView), [exchange, isInView]);
}
