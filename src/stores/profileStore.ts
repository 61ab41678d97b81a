import { nothingCollected } from '../model/data';
import type { Profile } from '../model/owner';
import { cleanText } from '../lib/text';
import type { Core } from './core';

type Preferences = Pick<
  Profile,
  'defaultShare' | 'captureLocation' | 'algorithm' | 'mapStyle'
>;

export function createProfileStore({ data, notices }: Core) {
  const update = (fields: Partial<Profile>) =>
    data.change(({ profile }) => ({ profile: { ...profile, ...fields } }));

  return {
    prefer: (preferences: Partial<Preferences>) => update(preferences),

    /** Takes an alias that `aliasProblem` has passed. */
    setAlias: (typed: string) => update({ alias: cleanText(typed) }),

    setDiagnostics: (on: boolean) =>
      data.change(({ profile, log }) => ({
        profile: { ...profile, diagnosticsOptIn: on },
        log: on ? log : new Map(),
      })),

    async clearCollected() {
      if (await data.erase(() => nothingCollected)) {
        notices.show({ text: 'Collected data cleared.' });
      }
    },
  };
}
