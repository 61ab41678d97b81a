import { useStore } from 'zustand';
import type { ExchangeState } from '../../stores/exchange/exchangeStore';
import { useFoyer } from '../../stores/hooks';

export const useExchange = <Selected>(
  select: (state: ExchangeState) => Selected,
) => useStore(useFoyer().exchange.state, select);
