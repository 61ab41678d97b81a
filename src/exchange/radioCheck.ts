import type { LinkReport, RadioState } from '../ports/PeerLink';

/** What a few seconds on the air showed. It holds no address, alias or ID. */
export interface RadioTrial {
  isPermitted: boolean;
  /** Absent if the radio never answered. */
  radio?: RadioState;
  failures: LinkReport[];
  phonesFound: number;
}

export type RadioFault =
  | 'refused'
  | 'unsupported'
  | 'off'
  | 'silent'
  | 'unseen'
  | 'locationOff'
  | 'scanFailed';

export interface Finding {
  check: 'permission' | 'power' | 'advertising' | 'scanning';
  /** A check is skipped once one that it needs has failed. */
  verdict: 'passed' | 'failed' | 'skipped';
  fault?: RadioFault;
  errorCode?: string | null;
}

const POWER_FAULTS = ['unsupported', 'off', 'silent'] as const;

export function findingsOf(trial: RadioTrial): Finding[] {
  const { isPermitted, radio = 'silent', failures } = trial;
  const powerFault = POWER_FAULTS.find(fault => fault === radio);
  const isOn = isPermitted && !powerFault;
  const advert = failures.find(({ step }) => step === 'advertise');
  const scan = failures.find(({ step }) => step === 'scan');
  const advertFault = radio === 'unseen' ? radio : advert && 'unseen';
  const scanFault = radio === 'locationOff' ? radio : scan && 'scanFailed';
  return [
    finding('permission', true, isPermitted ? undefined : 'refused'),
    finding('power', isPermitted, powerFault),
    finding('advertising', isOn, advertFault, advert),
    finding('scanning', isOn, scanFault, scan),
  ];
}

function finding(
  check: Finding['check'],
  wasTried: boolean,
  fault?: RadioFault,
  report?: LinkReport,
): Finding {
  return wasTried && fault
    ? { check, verdict: 'failed', fault, errorCode: report?.errorCode }
    : { check, verdict: wasTried ? 'passed' : 'skipped' };
}
