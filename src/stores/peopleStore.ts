import type { Core } from './core';

export function createPeopleStore(_core: Core) {
  return {};
}
