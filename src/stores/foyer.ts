import type { Ports } from '../ports';
import { createBackupStore } from './files/backupStore';
import { createClubNightStore } from './exchange/clubNightStore';
import { createCore } from './core';
import { createExchangeStore } from './exchange/exchangeStore';
import { createImportStore } from './files/importStore';
import { createLibraryStore } from './libraryStore';
import { createPeopleStore } from './peopleStore';
import { createProfileStore } from './profileStore';
import { createRadioCheckStore } from './exchange/radioCheckStore';
import { createRecommendationStore } from './recommendationStore';
import { createSearchStore } from './searchStore';
import { createTogetherStore } from './togetherStore';

/**
 * One phone's app, without its screens. Instances share nothing, so a test can
 * hold two, and a restart is a new one over the same storage.
 */
export function createFoyer(ports: Ports) {
  const lifetime = new AbortController();
  const core = createCore(ports, lifetime.signal);
  const exchange = createExchangeStore(core);
  return {
    ...core,
    profile: createProfileStore(core),
    library: createLibraryStore(core),
    search: createSearchStore(core),
    exchange,
    clubNight: createClubNightStore(core, exchange),
    radioCheck: createRadioCheckStore(core, exchange),
    people: createPeopleStore(core),
    recommendations: createRecommendationStore(core),
    together: createTogetherStore(core),
    imports: createImportStore(core),
    backup: createBackupStore(core),
    dispose: () => lifetime.abort(),
  };
}

export type Foyer = ReturnType<typeof createFoyer>;
