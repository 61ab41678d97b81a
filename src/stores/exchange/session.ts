import { noop } from 'es-toolkit/function';
import { random } from 'es-toolkit/math';
import { delay } from 'es-toolkit/promise';
import {
  fail,
  reasonOf,
  type FailureReason,
} from '../../exchange/channel/channelError';
import type { Origin } from '../../exchange/channel/secureChannel';
import type { Wire } from '../../exchange/channel/wire';
import type { Evening } from '../../exchange/club/evening';
import type { Dialer } from '../../exchange/dialer';
import {
  newEncounter,
  reduceEncounter,
  type Encounter,
  type SessionEvent,
} from '../../exchange/encounter';
import type { Introduction } from '../../exchange/hello';
import type { Outcome } from '../../exchange/outcomes';
import {
  runExchange,
  type Party,
  type Verdict,
} from '../../exchange/runExchange';
import { isWorthStoring } from '../../exchange/session';
import type { NearbyPhone } from '../../ports/PeerLink';
import type { Core } from '../core';
import { openRecord } from './record';

/** The pause is random, so that phones which dial each other fall out of step. */
const BUSY = { retries: 15, leastMs: 1000, mostMs: 3000 };

/** What a club night has agreed to in advance. */
export interface Invitation {
  evening: Pick<Evening, 'id' | 'club'>;
  phraseKey?: Uint8Array;
  verdictOn(peer: Introduction): Verdict;
}

interface CallOptions extends Pick<Party, 'onProgress'> {
  phone: NearbyPhone;
  origin: Origin;
  /** Whether it may open the accept sheet. */
  mayAsk: boolean;
  invitation: Invitation | null;
  onChange(encounter: Encounter, event: SessionEvent): void;
}

export type Session = ReturnType<typeof createSession>;

/** Runs one exchange for this phone, from the call to the stored session. */
export function createSession(
  core: Core,
  dialer: Dialer,
  options: CallOptions,
) {
  const { data, ports } = core;
  const { phone, origin, mayAsk, invitation, onChange } = options;
  let encounter = newEncounter(phone, origin, ports.clock.now());
  const record = openRecord(core, () => encounter, invitation?.evening);
  const closing = new AbortController();
  let closedFor: FailureReason | undefined;
  let wire: Wire | undefined;
  let wasAsked = false;
  /** Set while the owner is being asked. */
  let answer: ((verdict: Verdict) => void) | undefined;

  function dispatch(event: SessionEvent) {
    const next = reduceEncounter(encounter, event);
    if (next !== encounter) {
      encounter = next;
      onChange(encounter, event);
    }
  }

  async function decide(peer: Introduction) {
    const inAdvance = invitation?.verdictOn(peer) ?? 'notInvited';
    if (encounter.isAutomatic || inAdvance === 'accept') {
      return inAdvance;
    }
    wasAsked = true;
    const verdict = await new Promise<Verdict>(resolve => {
      answer = resolve;
      dispatch({ type: 'asked' });
    });
    if (verdict === 'accept' && !wire?.ending()) {
      record.begin();
    }
    return verdict;
  }

  /** Someone left out can pose as new in the hello, so the proved ID is judged again. */
  const isStillAccepted = () =>
    wasAsked || invitation?.verdictOn(encounter.peer!) === 'accept';

  function party(): Party {
    const { identity, profile, peers } = data.get();
    return {
      peerId: profile.peerId,
      alias: profile.alias,
      identity,
      peers,
      phraseKey: invitation?.phraseKey,
      screen(isAutomatic) {
        if (isAutomatic) {
          return invitation ? null : 'notInvited';
        }
        return mayAsk ? null : 'busy';
      },
      decide,
      cursorOf: record.cursorOf,
      release: cursor =>
        isStillAccepted() ? record.release(cursor) : fail('cancelled'),
      onProgress: options.onProgress,
      keep: record.keep,
    };
  }

  function runOver(connected: Wire) {
    wire = connected;
    if (closedFor) {
      wire.close(closedFor);
    }
    return runExchange(wire, origin, party(), dispatch);
  }

  async function dial(retries: number): Promise<Outcome> {
    wire = undefined;
    const outcome = await dialer
      .dial(phone.handle)
      .then(runOver, error => closedFor ?? reasonOf(error));
    if (outcome !== 'busy' || encounter.peer || retries === 0) {
      return outcome;
    }
    dispatch({ type: 'busy' });
    await delay(random(BUSY.leastMs, BUSY.mostMs), closing).catch(noop);
    return closedFor ?? dial(retries - 1);
  }

  function answerWith(verdict: Verdict) {
    answer?.(verdict);
    answer = undefined;
  }

  function close(reason: FailureReason) {
    if (!encounter.outcome) {
      closedFor ??= reason;
      closing.abort();
      return wire ? wire.close(reason) : dialer.stopDialing();
    }
  }

  return {
    encounter: () => encounter,
    amend: record.amend,
    close,
    accept: () => answerWith('accept'),
    cancel: () => (answer ? answerWith('declined') : close('cancelled')),

    /** Takes the call on `incoming`, or else places it. Resolves once it is stored. */
    async run(incoming?: Wire) {
      const outcome = await (incoming
        ? runOver(incoming)
        : dial(origin === 'owner' ? BUSY.retries : 0));
      if (isWorthStoring(encounter, origin, outcome)) {
        await record.close(outcome);
      }
      dispatch({ type: 'ended', outcome });
    },
  };
}
