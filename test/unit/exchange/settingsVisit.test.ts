import { startPhone } from '../../support/phone';
import { when } from '../../support/swap';

test('coming back from the Bluetooth settings restarts the exchange, that once', async () => {
  const phone = await startPhone({ alias: 'Ana' });
  await phone.exchange.start();
  await phone.exchange.visitSettings('bluetooth');
  phone.leaveApp();
  expect(phone.seen).toMatchObject({
    settingsOpened: ['bluetooth'],
    awake: false,
  });

  phone.returnToApp();
  await when(phone, ({ mode }) => mode === 'on');
  phone.leaveApp();
  phone.returnToApp();
  expect(phone.exchange.state.getState().mode).toBe('idle');
});

test.each([
  ['Stop', phone => phone.exchange.stop()],
  ['the end of the app', phone => phone.dispose()],
])('after %s, a visit to the settings restarts nothing', async (_, end) => {
  const phone = await startPhone({ alias: 'Ana' });
  await phone.exchange.start();
  await phone.exchange.visitSettings('bluetooth');
  await phone.exchange.visitSettings('bluetooth');
  end(phone);
  phone.returnToApp();

  expect(phone.exchange.state.getState().mode).toBe('idle');
});
