import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Dialog } from '../../src/components/Dialog';
import { DialogHost } from '../../src/components/DialogHost';

jest.useFakeTimers();

const appWith = titles => (
  <PaperProvider>
    <DialogHost>
      <Text>Library</Text>
      {titles.map(title => (
        <Dialog key={title} title={title} onDismiss={jest.fn()} />
      ))}
    </DialogHost>
  </PaperProvider>
);

test('TalkBack reaches only the topmost dialog, and the screen once all have closed', async () => {
  render(appWith([]));
  for (const titles of [['Delete?'], ['Delete?', 'Swap?'], ['Delete?'], []]) {
    screen.rerender(appWith(titles));
    await act(() => jest.advanceTimersByTimeAsync(500));
    const reachable = ['Library', 'Delete?', 'Swap?'].filter(text =>
      screen.queryByText(text),
    );
    expect(reachable).toEqual([titles.at(-1) ?? 'Library']);
  }
});
