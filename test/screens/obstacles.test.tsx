import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import {
  PermissionRefused,
  RadioBanner,
} from '../../src/screens/exchange/Obstacles';
import { FoyerContext } from '../../src/stores/hooks';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', '18.0', /^Allow Bluetooth/, false],
  ['android', 30, /^Allow Location/, true],
  ['android', 31, /^Allow Nearby devices/, true],
])('%s %s is told its own cure', (os, version, cure, hasButton) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const exchange = { state: createStore(() => ({ radio: 'off' })) };
  render(
    <FoyerContext value={{ exchange, ports: {} }}>
      <RadioBanner />
      <PermissionRefused />
    </FoyerContext>,
  );
  expect(screen.queryByText(cure)).not.toBeNull();
  expect(!!screen.queryByText('Turn on')).toBe(hasButton);
  expect(!!screen.queryByText(/Control Center/)).toBe(!hasButton);
});
