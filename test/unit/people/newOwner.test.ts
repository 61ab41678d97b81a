import { startPhone } from '../../support/phone';

test('settings lost to damage come back as the ones that reveal least', async () => {
  const { data, disk } = await startPhone({ alias: 'Ana' });
  disk.set('profile/all/0a', 'damaged');
  const later = await startPhone({ disk });
  await later.data.carryOn();

  expect(later.data.get().profile).toMatchObject({
    peerId: data.get().profile.peerId,
    defaultShare: false,
    captureLocation: false,
    mapStyle: null,
  });
});
