import { loneLink } from '../test/stand-ins/link';

/** This phone's radio. It reaches every phone in this browser. */
export function createBrowserRadio() {
  return { link: loneLink(), setOn(_on: boolean) {} };
}
