import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import type { RadioTrial } from '../../exchange/radioCheck';
import type { Core } from '../core';
import type { ExchangeStore } from './exchangeStore';

/** Long enough for a refusal to arrive, and over before the advert is retried. */
const TRIAL_MS = 4000;

/** Starts the exchange afresh, so that the check meets whatever an exchange would. */
export function createRadioCheckStore(core: Core, exchange: ExchangeStore) {
  const { link, files } = core.ports;
  const state = createStore(() => ({
    isRunning: false,
    trial: null as RadioTrial | null,
  }));
  const mode = () => exchange.state.getState().mode;
  let running: AbortController | undefined;

  /** Null if the exchange was stopped, as by leaving the app. */
  async function tryRadio(signal: AbortSignal): Promise<RadioTrial | null> {
    const heard: Pick<RadioTrial, 'radio' | 'failures'> = { failures: [] };
    const wasOn = mode() === 'on';
    exchange.stop();
    const subscriptions = [
      link.onRadio(radio => (heard.radio = radio)),
      link.onReport(report => heard.failures.push(report)),
    ];
    await exchange.start();
    if (mode() === 'on') {
      await delay(TRIAL_MS, { signal }).catch(noop);
    }
    subscriptions.forEach(unsubscribe => unsubscribe());
    const { mode: ending, nearby } = exchange.state.getState();
    if (!wasOn) {
      exchange.stop();
    }
    return ending === 'idle'
      ? null
      : {
          ...heard,
          isPermitted: ending !== 'refused',
          phonesFound: nearby.length,
        };
  }

  return {
    state,

    async run() {
      if (!state.getState().isRunning) {
        const { signal } = (running = new AbortController());
        state.setState({ isRunning: true, trial: null });
        const trial = await tryRadio(signal);
        state.setState({
          isRunning: false,
          trial: signal.aborted ? null : trial,
        });
      }
    },

    reset() {
      running?.abort();
      state.setState({ trial: null });
    },

    share: (report: string) =>
      files
        .share({
          name: 'foyer-radio-check.txt',
          mimeType: 'text/plain',
          pieces: [report],
        })
        .catch(() =>
          core.notices.fail('The report could not be shared. Try again.'),
        ),
  };
}
