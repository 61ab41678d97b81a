import type { Connection, LinkReport } from '../../ports/PeerLink';
import type { ReliableConnection } from './reliableConnection';

/** Null for a handshake that ended as it should, such as with "busy". */
export function connectionReport(
  { stats, endReason }: ReliableConnection,
  role: Connection['role'],
  wasAccepted: boolean,
): LinkReport | null {
  const { errorCode, ...figures } = stats;
  const ending = endReason();
  return wasAccepted || errorCode || ending !== 'closed'
    ? {
        step: wasAccepted ? 'transfer' : 'handshake',
        errorCode,
        connection: { role, ending, ...figures },
      }
    : null;
}

/** One line for the diagnostics log. */
export function describeReport({ step, errorCode, connection }: LinkReport) {
  const error = errorCode ? ` (${errorCode})` : '';
  if (!connection) {
    return `Bluetooth ${step} failed${error}`;
  }
  const { role, ending, frameSize, ownFrameLimit, bytesPerSecond } = connection;
  const figures = [
    `frames of ${frameSize} bytes (own limit ${ownFrameLimit})`,
    bytesPerSecond && `${bytesPerSecond} bytes/s`,
    `writes refused ${connection.refusedWrites}`,
    `stalled ${connection.stalledWrites}`,
  ];
  return `Bluetooth ${step} as ${role} ${ending}${error}: ${figures.filter(Boolean).join(', ')}`;
}
