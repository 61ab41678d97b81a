import type { Core } from './core';

export function createRecommendationStore(_core: Core) {
  return {};
}
