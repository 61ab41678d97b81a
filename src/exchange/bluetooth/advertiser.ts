import type { Peripheral, Pipe } from './pipes';

const RETRY_MS = 5000;

/** Keeps the peripheral open, trying again for as long as it refuses. */
export function createAdvertiser(
  peripheral: Peripheral,
  onCaller: (pipe: Pipe) => void,
  onFindable: (isFindable: boolean) => void,
) {
  /** Replaced at each attempt, so that the answer to an old one is ignored. */
  let current: { retry?: ReturnType<typeof setTimeout> } | undefined;

  async function open(advert: string) {
    const attempt: typeof current = (current = {});
    const isFindable = await peripheral.open(advert, onCaller).then(
      () => true,
      () => false,
    );
    if (attempt === current) {
      if (!isFindable) {
        attempt.retry = setTimeout(() => open(advert), RETRY_MS);
      }
      onFindable(isFindable);
    }
  }

  return {
    show(advert: string) {
      if (!current) {
        open(advert);
      }
    },
    hide() {
      if (current) {
        clearTimeout(current.retry);
        current = undefined;
        peripheral.stopAdvertising();
      }
    },
  };
}
