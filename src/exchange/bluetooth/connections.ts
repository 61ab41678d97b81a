import type { Connection, DialOutcome } from '../../ports/PeerLink';
import { createCall, isRinging, type Call } from './call';
import { dial } from './dial';
import type { LinkEvents } from './events';
import { giveVerdict, greetCaller, leaveRinging, type Badge } from './greeting';
import { openLine, type Line } from './reliableConnection';
import type { Central, Pipe } from './pipes';
import type { Roster } from './discoveredDevices';

/** More than a phone's radio can hold, so only a flood meets it. */
const LINE_LIMIT = 16;

interface Wiring {
  central: Central;
  roster: Roster;
  me: Badge;
  random: () => number;
  events: LinkEvents;
  /** Resolves when whoever had the radio before has let go of it. */
  radioFree: Promise<unknown>;
  onEngagedChange: () => void;
}

/** Holds one call at a time, and decides who gets it. */
export function createSwitchboard(wiring: Wiring) {
  const { roster, me, events, onEngagedChange } = wiring;
  const lines = new Set<Line>();
  let current: Call | undefined;
  let isClosed = false;
  /** Dials queue up: closing an old pipe would cut a new one to that phone. */
  let dials = wiring.radioFree;

  function track(pipe: Pipe): Line {
    const line = openLine(pipe);
    lines.add(line);
    line.released.then(() => lines.delete(line));
    return line;
  }

  function end(outcome: Exclude<DialOutcome, 'connected'> = 'stopped') {
    const call = current;
    if (call) {
      current = undefined;
      call.outcome.resolve(outcome);
      call.life.abort();
      call.attempt?.line.hangUp();
      call.line?.hangUp();
      onEngagedChange();
    }
  }

  async function converse(call: Call, line: Line, role: Connection['role']) {
    current = call;
    call.line = line;
    call.attempt?.line.hangUp();
    call.outcome.resolve('connected');
    onEngagedChange();
    line.watchProgress(progress => events.emit('progress', progress));
    events.emit('connected', { role, handle: call.handle });

    let message = await line.read();
    while (message && call === current) {
      events.emit('payload', message);
      message = await line.read();
    }
    if (call === current) {
      end();
      events.emit('drop', line.endReason());
    }
  }

  function judge(caller: Badge) {
    if (!current) {
      return 'welcome';
    }
    if (current.line) {
      return 'busy';
    }
    const asked = current.attempt?.calleeNonce;
    if (asked === undefined) {
      // Our dial has asked nobody yet, so a call from that phone can replace it.
      return roster.find(current.handle)?.tag === caller.tag
        ? 'welcome'
        : 'busy';
    }
    if (asked !== caller.nonce) {
      return 'busy';
    }
    return caller.nonce < me.nonce ? 'welcome' : 'oursStands';
  }

  async function answer(line: Line) {
    const caller = await greetCaller(line, me);
    if (caller && !isClosed) {
      const verdict = judge(caller);
      if (verdict === 'welcome') {
        giveVerdict(line, verdict);
        const call = current ?? createCall(roster.handleOf(caller.tag));
        await converse(call, line, 'callee');
      } else if (verdict === 'busy') {
        await giveVerdict(line, verdict);
      } else {
        await leaveRinging(line);
      }
    }
    line.hangUp();
  }

  async function place(call: Call) {
    await dial(call, {
      ...wiring,
      openLine: track,
      onVerdict: (verdict, line) =>
        verdict === 'welcome' ? converse(call, line, 'caller') : end('busy'),
    });
    if (isRinging(call)) {
      end('notFound');
    }
  }

  return {
    /** Dialling or connected. */
    isEngaged: () => current !== undefined,

    async connect(handle: string): Promise<DialOutcome> {
      if (current) {
        return current.handle === handle ? current.outcome.promise : 'busy';
      }
      const call = (current = createCall(handle));
      onEngagedChange();
      dials = dials.then(() => place(call));
      return call.outcome.promise;
    },

    admit(pipe: Pipe) {
      if (isClosed || lines.size >= LINE_LIMIT) {
        pipe.close();
        return;
      }
      const line = track(pipe);
      line.released.then(pipe.close);
      answer(line);
    },

    send: async (message: Uint8Array) => current?.line?.send(message) ?? false,

    disconnect: () => end(),

    loseRadio() {
      lines.forEach(line => line.cut('radioOff'));
      // A connection ends itself, once its last message has been read.
      if (!current?.line) {
        end();
      }
    },

    /** Resolves when the goodbyes are over and every pipe is closed. */
    close(): Promise<unknown> {
      isClosed = true;
      end();
      lines.forEach(line => line.hangUp());
      return Promise.all([dials, ...Array.from(lines, line => line.released)]);
    },
  };
}
