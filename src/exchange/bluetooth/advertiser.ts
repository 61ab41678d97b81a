import type { Peripheral, Pipe, RadioError } from './pipes';

const RETRY_MS = 5000;

/** Keeps advertising, trying again for as long as the platform refuses. */
export function createAdvertiser(
  peripheral: Peripheral,
  onSubscribe: (pipe: Pipe) => void,
  onResult: (error: RadioError | null) => void,
) {
  /** Replaced at each attempt, so that the result of an old one is ignored. */
  let current: { retry?: ReturnType<typeof setTimeout> } | undefined;

  async function advertise(advert: string) {
    const attempt: typeof current = (current = {});
    const error = await peripheral.startAdvertising(advert, onSubscribe).then(
      () => null,
      (refusal: RadioError) => refusal,
    );
    if (attempt === current) {
      if (error) {
        attempt.retry = setTimeout(() => advertise(advert), RETRY_MS);
      }
      onResult(error);
    }
  }

  return {
    start(advert: string) {
      if (!current) {
        advertise(advert);
      }
    },
    stop() {
      if (current) {
        clearTimeout(current.retry);
        current = undefined;
        peripheral.stopAdvertising();
      }
    },
  };
}
