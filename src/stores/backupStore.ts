import type { Core } from './core';

export function createBackupStore(_core: Core) {
  return {};
}
