import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStreetMap } from '../../src/native/streetMap';
import { meetingsOf } from '../../src/people/meetings';
import { MeetingMap } from '../../src/screens/map/MeetingMap';
import { FoyerContext } from '../../src/stores/hooks';
import { peerIdFor, withMeetings } from '../support/history';
import { startPhone } from '../support/phone';

const EUROPE = [
  { alias: 'Ben', lat: 52.52, lon: 13.41, placeLabel: 'Berlin' },
  { alias: 'Cleo', lat: 52.4, lon: 13.06, placeLabel: 'Potsdam' },
  { alias: 'Dov', lat: 38.72, lon: -9.14, placeLabel: 'Lisbon' },
];

/** Arrives at once wherever it is sent. */
function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: props.onRegionChangeComplete,
  }));
  return <View testID="street-map" {...props} />;
}

const streetMap = () => screen.queryByTestId('street-map');
const offlineMap = () => screen.queryByTestId('offline-map');
const button = name => screen.getByRole('button', { name });
const press = name => act(async () => fireEvent.press(button(name)));
const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

async function openMap({
  os = 'android',
  canRun = async () => true,
  meetings = EUROPE,
  mapStyle = 'street',
} = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  const phone = await startPhone({ alias: 'Ana' });
  await phone.data.changeAll(data => withMeetings(data, meetings));
  if (mapStyle) {
    await phone.profile.prefer({ mapStyle });
  }
  phone.ports.streetMap = createStreetMap(
    { MapView, Marker: Pressable },
    canRun,
  );
  const navigation = { navigate: jest.fn() };

  jest.useFakeTimers();
  render(
    <FoyerContext value={phone}>
      <NavigationContext value={navigation}>
        <GestureHandlerRootView>
          <MeetingMap
            meetings={meetingsOf(phone.data.get())}
            lastView={{ current: null }}
          />
        </GestureHandlerRootView>
      </NavigationContext>
    </FoyerContext>,
  );
  fireEvent(screen.getByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 540 } },
  });
  const mountedUnasked = streetMap() !== null;
  await wait(0);
  if (streetMap()) {
    fireEvent(streetMap(), 'mapReady');
  }
  return { phone, navigation, mountedUnasked };
}

afterEach(() => jest.useRealTimers());

test('a pin stands where the meeting was, and opens Peer Detail', async () => {
  const { navigation } = await openMap();
  expect(button(/^Dov, Lisbon/).props.coordinate).toEqual({
    latitude: expect.closeTo(38.72),
    longitude: expect.closeTo(-9.14),
  });
  await press(/^Dov, Lisbon/);
  expect(navigation.navigate).toHaveBeenCalledWith('PeerDetail', {
    peerId: peerIdFor('Dov'),
  });
});

test('a cluster zooms in until its pins part', async () => {
  await openMap();
  await press('2 meetings, 2 places');
  expect(streetMap()).toContainElement(button(/^Ben, Berlin/));
  expect(streetMap()).toContainElement(button(/^Cleo, Potsdam/));
});

test('a view across the date line keeps the pins on both sides', async () => {
  await openMap({
    meetings: [
      { alias: 'Mere', lat: -18.14, lon: 178.44 },
      { alias: 'Sina', lat: -13.83, lon: -171.77 },
    ],
  });
  const region = streetMap().props.initialRegion;
  expect(region.longitudeDelta).toBeLessThan(20);
  fireEvent(streetMap(), 'regionChangeComplete', {
    ...region,
    longitudeDelta: region.longitudeDelta - 360,
  });
  expect(screen.getAllByRole('button', { name: /^(Mere|Sina)/ })).toHaveLength(
    2,
  );
});

test.each([
  ['there is no key', async () => false],
  ['the phone cannot tell', () => Promise.reject(new Error('No module'))],
])('the street map is never mounted when %s', async (_, canRun) => {
  const { mountedUnasked } = await openMap({ canRun });
  expect(mountedUnasked).toBe(false);
  expect(streetMap()).toBeNull();
  expect(offlineMap()).toContainElement(button(/^Dov, Lisbon/));
  expect(screen.queryByText(/Google/)).toBeNull();
});

test('tiles that never load give way to the offline map, for this visit only', async () => {
  const { phone } = await openMap();
  await wait(7900);
  expect(offlineMap()).toBeNull();
  await wait(200);
  expect(offlineMap()).toContainElement(button(/^Dov, Lisbon/));
  expect(phone.data.get().profile.mapStyle).toBe('street');

  await press('Try again');
  fireEvent(streetMap(), 'mapLoaded');
  await wait(9000);
  expect(offlineMap()).toBeNull();
});

test("Apple's map, which never reports its tiles, is not given up on", async () => {
  await openMap({ os: 'ios' });
  await wait(9000);
  expect(streetMap()).toBeOnTheScreen();
  expect(screen.getByText(/^Apple sees/)).toBeOnTheScreen();
});

test('the screen says what the street map reveals, and remembers a refusal', async () => {
  const { phone } = await openMap();
  expect(screen.getByText(/^Google sees your IP address/)).toBeOnTheScreen();
  await press('Offline map');
  await wait(50);
  expect(streetMap()).toBeNull();
  expect(phone.data.get().profile.mapStyle).toBe('offline');
});

test.each([
  ['Street map', 'street'],
  ['Keep this map', 'offline'],
])(
  'the first visit asks over the offline map, and "%s" is remembered',
  async (answer, mapStyle) => {
    const { phone, mountedUnasked } = await openMap({ mapStyle: null });
    expect(mountedUnasked).toBe(false);
    expect(streetMap()).toBeNull();
    expect(offlineMap()).toContainElement(button(/^Dov, Lisbon/));
    expect(screen.getByText(/Google would see/)).toBeOnTheScreen();

    await press(answer);
    await wait(50);
    expect(streetMap() !== null).toBe(mapStyle === 'street');
    expect(phone.data.get().profile.mapStyle).toBe(mapStyle);
  },
);
