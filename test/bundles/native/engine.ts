import { createContext, runInContext } from 'node:vm';
import scheduler from 'scheduler';
import type { Handset } from '../handset';

const FRAME_MS = 16;
const WARNING = 2;

/** Takes away what Hermes lacks, and adds the one class that it has and V8 does not. */
const LIKE_HERMES = `
  delete globalThis.console;
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
  ['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].forEach(name => delete Intl[name]);
  globalThis.HermesInternal = { hasPromise: () => true };
  utf8 => globalThis.TextEncoder = class { encode = text => new Uint8Array(utf8(text)) };
`;

/** Android holds back every timer that has a delay while the app is off screen. */
function createTimers(handset: Handset) {
  const running = new Map<number, () => void>();
  let lastId = 0;

  function arm(id: number, ms: number, fire: () => void) {
    const timer = setTimeout(() => {
      if (ms > 0 && handset.os === 'android' && handset.appState !== 'active') {
        const stopWaiting = handset.events.on('active', () => {
          stopWaiting();
          arm(id, 0, fire);
        });
        running.set(id, stopWaiting);
      } else {
        running.delete(id);
        fire();
      }
    }, ms);
    running.set(id, () => clearTimeout(timer));
    return id;
  }

  const repeat = (id: number, ms: number, fire: () => void) =>
    arm(id, ms, () => {
      repeat(id, ms, fire);
      fire();
    });
  const clear = (id: number) => running.get(id)?.();

  return {
    setTimeout: (fire, ms = 0, ...args) =>
      arm(++lastId, ms, () => fire(...args)),
    setInterval: (fire, ms) => repeat(++lastId, ms, fire),
    requestAnimationFrame: fire =>
      arm(++lastId, FRAME_MS, () => fire(performance.now())),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
  };
}

/** A JavaScript context with none of Node's globals. Whatever it warns of ends the run. */
export function createEngine(handset: Handset) {
  const context = createContext({
    ...createTimers(handset),
    atob,
    btoa,
    nativePerformanceNow: () => performance.now(),
    nativeRuntimeScheduler: scheduler,
    nativeLoggingHook(message: string, level: number) {
      if (level >= WARNING) {
        Promise.reject(new Error(`${handset.address} logged: ${message}`));
      }
    },
    RN$handleException: (error: Error) => !!Promise.reject(error),
  });
  runInContext(LIKE_HERMES, context)(Buffer.from.bind(Buffer));
  return context;
}
