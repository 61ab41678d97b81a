import { delay } from 'es-toolkit/promise';
import { standInRadio } from '../test/stand-ins/link';

const PIECE_MS = 70;

/** This phone's radio. It reaches every phone in this browser. */
export function createBrowserRadio() {
  const channel = new BroadcastChannel('foyer-radio');
  const radio = standInRadio({
    post: signal => channel.postMessage(signal),
    listen: listener => (channel.onmessage = ({ data }) => listener(data)),
    // A hidden tab's timers can be a minute late, while its messages are not.
    pace: async () => document.hidden || delay(PIECE_MS),
  });
  const setOn = (on: boolean) => radio.setState(on ? 'on' : 'off');
  window.addEventListener('pagehide', () => setOn(false));
  return { ...radio, setOn };
}
