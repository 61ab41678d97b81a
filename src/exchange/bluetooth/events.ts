import type { Emitter } from 'nanoevents';
import type {
  Connection,
  DropReason,
  LinkProgress,
  LinkReport,
  RadioState,
} from '../../ports/PeerLink';

export type LinkEvents = Emitter<{
  radio: (state: RadioState) => void;
  connected: (connection: Connection) => void;
  payload: (message: Uint8Array) => void;
  progress: (progress: LinkProgress) => void;
  drop: (reason: DropReason) => void;
  report: (report: LinkReport) => void;
}>;
