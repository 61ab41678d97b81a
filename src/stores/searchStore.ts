import type { Core } from './core';

export function createSearchStore(_core: Core) {
  return {};
}
