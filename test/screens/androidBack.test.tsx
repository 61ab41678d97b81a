import { NavigationContext } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { BackHandler, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Dialog } from '../../src/components/Dialog';
import { MeetingDrawer } from '../../src/screens/map/MeetingDrawer';

const listeners = new Set();
/** False if nothing took the press, which then leaves the screen. */
const pressBack = () => [...listeners].reverse().some(listener => listener());

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
});
afterEach(() => jest.useRealTimers());

test.each([
  ['closes an open drawer', { open: true, inView: true }, true],
  ['passes a closed drawer', { open: false, inView: true }, false],
  [
    'passes a drawer under another screen',
    { open: true, inView: false },
    false,
  ],
])('the back button %s', (_, { open, inView }, taken) => {
  const onToggle = jest.fn();
  const navigation = { isFocused: () => inView, addListener: () => jest.fn() };
  render(
    <NavigationContext value={navigation}>
      <MeetingDrawer
        icon={MapPin}
        title="Berlin"
        meetings={[]}
        open={open}
        onToggle={onToggle}
      />
    </NavigationContext>,
  );
  expect(pressBack()).toBe(taken);
  expect(onToggle).toHaveBeenCalledTimes(Number(taken));
});

test('the back button dismisses even an insistent dialog, and never confirms it', async () => {
  const [onDismiss, onPress] = [jest.fn(), jest.fn()];
  render(
    <PaperProvider>
      <Dialog
        title="Replace everything?"
        confirm={{ label: 'Replace', onPress }}
        onDismiss={onDismiss}
        insistent
      />
    </PaperProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(pressBack()).toBe(true);
  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});
