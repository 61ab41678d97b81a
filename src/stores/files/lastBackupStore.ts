import { createStore } from 'zustand/vanilla';
import type { Profile } from '../../model/owner';
import type { ShareOutcome } from '../../ports/Files';
import type { Core } from '../core';

/** When the owner last saved an encrypted backup, and was last reminded to. */
export function createLastBackupStore({ data, notices, ports }: Core) {
  const state = createStore(() => ({
    /** When a backup was made that only the owner knows the fate of. */
    unconfirmedAt: null as number | null,
  }));
  const update = (times: Pick<Profile, 'backedUpAt' | 'remindedAt'>) =>
    data.change(({ profile }) => ({ profile: { ...profile, ...times } }));

  async function record(outcome: ShareOutcome, madeAt: number) {
    state.setState({ unconfirmedAt: outcome === 'unknown' ? madeAt : null });
    if (outcome === 'shared' && (await update({ backedUpAt: madeAt }))) {
      notices.show({ text: 'Backed up. Keep the file off this phone.' });
    }
  }

  return {
    state,
    record,
    postponeReminder: () => update({ remindedAt: ports.clock.now() }),
  };
}
