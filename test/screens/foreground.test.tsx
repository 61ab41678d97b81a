import { AppState } from 'react-native';
import { foreground } from '../../src/native/foreground';

test('a prompt or Control Center over the app is not leaving it', () => {
  const onLeave = jest.fn();
  foreground.onLeave(onLeave);
  const [, becomes] = AppState.addEventListener.mock.lastCall;

  becomes('inactive');
  becomes('active');
  expect(onLeave).not.toHaveBeenCalled();
  becomes('background');
  expect(onLeave).toHaveBeenCalledTimes(1);
});
