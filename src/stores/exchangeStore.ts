import type { Core } from './core';

export function createExchangeStore(_core: Core) {
  return {};
}
