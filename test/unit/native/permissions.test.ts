import {
  createAndroidPermissions,
  createIosPermissions,
} from '../../../src/native/adapters/permissions';

const BLUETOOTH = [
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_ADVERTISE',
];
const COARSE = 'ACCESS_COARSE_LOCATION';
const LOCATION = ['ACCESS_FINE_LOCATION', COARSE];
const ALL = [...BLUETOOTH, ...LOCATION];

/** `answer` and `asked` use a permission's name without its platform. */
function libraryThat(answer, checked?) {
  const asked = new Set();
  function ask(permission) {
    const name = permission.split('.').pop();
    asked.add(name);
    return answer(name);
  }
  return {
    asked: () => [...asked],
    check: async () => checked,
    request: async permission => ask(permission),
    requestMultiple: async permissions =>
      Object.fromEntries(permissions.map(name => [name, ask(name)])),
    openSettings: jest.fn(),
  };
}

test.each`
  api   | wantLocation | granted                   | asked        | nearby   | location
  ${30} | ${false}     | ${LOCATION}               | ${LOCATION}  | ${true}  | ${false}
  ${30} | ${true}      | ${LOCATION}               | ${LOCATION}  | ${true}  | ${true}
  ${24} | ${false}     | ${[]}                     | ${LOCATION}  | ${false} | ${false}
  ${31} | ${false}     | ${ALL}                    | ${BLUETOOTH} | ${true}  | ${false}
  ${31} | ${true}      | ${BLUETOOTH}              | ${ALL}       | ${true}  | ${false}
  ${36} | ${true}      | ${[...BLUETOOTH, COARSE]} | ${ALL}       | ${true}  | ${true}
  ${36} | ${true}      | ${ALL.slice(1)}           | ${ALL}       | ${false} | ${true}
`(
  'API $api, wanting location $wantLocation, granted $granted',
  async ({ api, wantLocation, granted, asked, nearby, location }) => {
    const library = libraryThat(name =>
      granted.includes(name) ? 'granted' : 'blocked',
    );
    const permissions = createAndroidPermissions(library, {}, api);
    expect(await permissions.request(wantLocation)).toEqual({
      nearby,
      location,
    });
    expect(library.asked()).toEqual(asked);
  },
);

test.each([
  [30, LOCATION],
  [36, BLUETOOTH],
])(
  'with approximate location granted, API %i asks only for what a scan needs',
  async (api, asked) => {
    const library = libraryThat(() => 'granted', 'granted');
    const granted = await createAndroidPermissions(library, {}, api).request(
      true,
    );
    expect(granted).toEqual({ nearby: true, location: true });
    expect(library.asked()).toEqual(asked);
  },
);

test.each([
  ['allowed', 'granted', undefined, true],
  ['refused', 'blocked', undefined, false],
  ['allowed, but off', 'unavailable', 'granted', true],
  ['refused, and off', 'unavailable', 'blocked', false],
])('iOS with Bluetooth %s', async (_, requested, checked, isAllowed) => {
  const library = libraryThat(
    name => (name === 'BLUETOOTH' ? requested : 'granted'),
    checked,
  );
  expect(await createIosPermissions(library).request(true)).toEqual({
    nearby: isAllowed,
    location: isAllowed,
  });
});

test('iOS asks for location only if it is wanted', async () => {
  const library = libraryThat(() => 'granted');
  await createIosPermissions(library).request(false);
  expect(library.asked()).toEqual(['BLUETOOTH']);
});

test.each([createIosPermissions, createAndroidPermissions])(
  'a request that fails grants nothing (%#)',
  async create => {
    const library = libraryThat(() => {
      throw new Error('No activity');
    });
    expect(await create(library, {}, 36).request(true)).toEqual({
      nearby: false,
      location: false,
    });
  },
);

test('Android opens the page that holds the switch', async () => {
  const library = libraryThat(() => 'granted');
  const sendIntent = jest.fn();
  const { openSettings } = createAndroidPermissions(
    library,
    { sendIntent },
    30,
  );
  await Promise.all(['app', 'bluetooth', 'location'].map(openSettings));
  expect(library.openSettings).toHaveBeenCalledTimes(1);
  expect(sendIntent.mock.calls.flat()).toEqual([
    'android.settings.BLUETOOTH_SETTINGS',
    'android.settings.LOCATION_SOURCE_SETTINGS',
  ]);
});
