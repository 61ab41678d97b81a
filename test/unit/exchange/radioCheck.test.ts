import { RadioError } from '../../../src/exchange/bluetooth/pipes';
import { findingsOf } from '../../../src/exchange/radioCheck';
import { createSimulatedRadio } from '../../stand-ins/simulatedRadio';
import { startPhone } from '../../support/phone';
import { inFakeTime, pass } from './time';

async function addPhone(alias, radio = createSimulatedRadio()) {
  const { link, ...hardware } = radio.addPhone(alias);
  return { ...hardware, ...(await startPhone({ alias, link })) };
}

const trialOn = phone => phone.radioCheck.state.getState().trial;

function refuseScans({ central }) {
  central.scan = (_, fail) => {
    const timer = setTimeout(() => fail(new RadioError('scan', 'ble-plx 600')));
    return () => clearTimeout(timer);
  };
}

test.each([
  ['passed passed passed passed', () => {}],
  [
    'refused skipped skipped skipped',
    ({ conditions }) => (conditions.nearbyAllowed = false),
  ],
  ['refused skipped skipped skipped', phone => phone.setPower('unauthorized')],
  ['passed off skipped skipped', phone => phone.setPower('off')],
  [
    'passed unsupported skipped skipped',
    phone => phone.setPower('unsupported'),
  ],
  ['passed silent skipped skipped', phone => phone.setPower(undefined)],
  ['passed passed passed scanFailed', refuseScans],
  [
    'passed passed unseen locationOff',
    ({ handset }) =>
      Object.assign(handset, {
        canAdvertise: false,
        hasLocationServices: false,
      }),
  ],
])('a check finds "%s", and releases the radio', (expected, spoil) =>
  inFakeTime(async () => {
    const ana = await addPhone('Ana');
    spoil(ana);
    await Promise.all([ana.radioCheck.run(), ana.radioCheck.run()]);
    await pass(100);

    const findings = findingsOf(trialOn(ana));
    expect(findings.map(one => one.fault ?? one.verdict).join(' ')).toBe(
      expected,
    );
    expect(ana.isRadioInUse()).toBe(false);
  }),
);

test('a check counts phones without naming them, and leaves a running exchange on', () =>
  inFakeTime(async () => {
    const radio = createSimulatedRadio();
    const [ana, bo] = [
      await addPhone('Ana', radio),
      await addPhone('Bo', radio),
    ];
    await Promise.all([ana.exchange.start(), bo.exchange.start()]);
    await ana.radioCheck.run();

    expect(trialOn(ana)).toEqual({
      isPermitted: true,
      radio: 'on',
      failures: [],
      phonesFound: 1,
    });
    expect(ana.exchange.state.getState().mode).toBe('on');
  }));

test.each([
  ['the app', phone => phone.leaveApp()],
  ['the screen', phone => phone.radioCheck.reset()],
])('leaving %s ends a check with no verdict', (_, leave) =>
  inFakeTime(async () => {
    const ana = await addPhone('Ana');
    ana.radioCheck.run();
    await pass(1000);
    leave(ana);
    await pass(100);
    expect(ana.isRadioInUse()).toBe(false);
    await pass(5000);
    expect(ana.radioCheck.state.getState()).toEqual({
      isRunning: false,
      trial: null,
    });
  }),
);
