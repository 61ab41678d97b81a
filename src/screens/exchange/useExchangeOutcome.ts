import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { isUnderWay } from '../../exchange/encounters';
import { FAILURES } from '../../exchange/outcomes';
import { useAppNavigation } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';
import { useExchange } from './useExchange';

const FORGOTTEN_MS = 5 * 60_000;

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
        const { outcome, sessionId } = encounter;
        if (outcome === 'done') {
          navigation.navigate('ExchangeResult', { sessionId });
        } else if (outcome !== 'cancelled' && !navigation.isFocused()) {
          const { message, advice } = FAILURES[outcome];
          notices.show({ text: `${message}. ${advice}` });
        }
      }),
    [exchange, navigation, notices],
  );

  const isListening = useExchange(
    ({ mode, encounter }) => mode === 'on' && !isUnderWay(encounter),
  );
  const isUnattended = !useIsFocused() && isListening;
  useEffect(() => {
    if (isUnattended) {
      const timer = setTimeout(exchange.stop, FORGOTTEN_MS);
      return () => clearTimeout(timer);
    }
  }, [exchange, isUnattended]);
}
