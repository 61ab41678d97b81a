import type { Core } from './core';

export function createTogetherStore(_core: Core) {
  return {};
}
