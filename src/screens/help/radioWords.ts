import { Platform } from 'react-native';
import { describeReport } from '../../exchange/bluetooth/reports';
import {
  findingsOf,
  type Finding,
  type RadioFault,
  type RadioTrial,
} from '../../exchange/radioCheck';
import { counted, formatCount } from '../../lib/text';
import type { LinkReport } from '../../ports/PeerLink';
import { permissionCure } from '../exchange/Obstacles';

export const CHECKS: Record<Finding['check'], string> = {
  permission: 'Permission',
  power: 'Bluetooth power',
  advertising: 'Advertising',
  scanning: 'Scanning',
};

export const VERDICTS = {
  passed: { word: 'Passed', tone: 'good' },
  failed: { word: 'Failed', tone: 'danger' },
  skipped: { word: 'Not tried', tone: 'soft' },
} as const;

const STEPS: Record<LinkReport['step'], string> = {
  advertise: 'Advertising',
  scan: 'Scanning',
  connect: 'Connecting',
  discovery: 'Finding Foyer',
  mtu: 'Sizing frames',
  handshake: 'Handshake',
  transfer: 'Transfer',
};

const cures = (): Record<RadioFault, string> => ({
  refused: permissionCure(),
  unsupported: 'This phone has no Bluetooth Low Energy.',
  off: `Turn Bluetooth on in ${Platform.OS === 'ios' ? 'Control Center' : 'Quick Settings'}.`,
  silent: 'Bluetooth did not answer. Restart the phone.',
  unseen:
    "Others can't find this phone. Turn Bluetooth off and on, or be the one who taps Connect.",
  locationOff:
    'Turn location services on. This phone needs them to find others.',
  scanFailed:
    "This phone can't find others. Turn Bluetooth off and on, or let them tap Connect.",
});

/** A failure's cure, or what a pass means. */
export function adviceOn(finding: Finding, { phonesFound }: RadioTrial) {
  const { check, verdict, fault, errorCode } = finding;
  if (fault) {
    return cures()[fault] + (errorCode ? ` Code: ${errorCode}` : '');
  }
  const meanings = {
    permission: 'Foyer may use Bluetooth.',
    power: 'Bluetooth is on.',
    advertising: 'Others can find this phone.',
    scanning: `Found ${counted(phonesFound, 'phone')} on the air.`,
  };
  return verdict === 'passed' ? meanings[check] : '';
}

export function connectionFacts({ step, errorCode, connection }: LinkReport) {
  const speed = connection?.bytesPerSecond;
  return Object.entries({
    'Last step': STEPS[step],
    'Error code': errorCode ?? 'None',
    'Frame size': connection ? `${connection.frameSize} bytes` : 'Not agreed',
    Speed: speed ? `${formatCount(speed)} bytes/s` : 'Too short to time',
  });
}

export function radioReport(trial: RadioTrial, last: LinkReport | null) {
  const lines = findingsOf(trial).map(finding =>
    `${CHECKS[finding.check]}: ${VERDICTS[finding.verdict].word}. ${adviceOn(finding, trial)}`.trim(),
  );
  return [
    `Foyer radio check, on ${Platform.OS} ${Platform.Version}`,
    ...lines,
    `Last connection: ${last ? describeReport(last) : 'none since launch'}\n`,
  ].join('\n');
}
