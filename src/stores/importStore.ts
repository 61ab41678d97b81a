import type { Core } from './core';

export function createImportStore(_core: Core) {
  return {};
}
