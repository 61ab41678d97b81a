import { useStore } from 'zustand';
import type { Encounter } from '../../exchange/encounter';
import type { ExchangeState } from '../../stores/exchange/exchangeStore';
import { useFoyer } from '../../stores/hooks';

export const useExchange = <Selected>(
  select: (state: ExchangeState) => Selected,
) => useStore(useFoyer().exchange.state, select);

/** How much of one payload has crossed. While this one is saved, the next may have begun. */
export const usePercent = ({ stage }: Encounter, direction: 'in' | 'out') =>
  useStore(useFoyer().exchange.percents, percents =>
    stage === 'saving' ? 100 : percents[direction],
  );
