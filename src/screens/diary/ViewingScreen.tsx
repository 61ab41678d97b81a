import Trash from 'lucide-react-native/icons/trash';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Poster } from '../../components/poster/Poster';
import { Inline, Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { TickBox } from '../../components/TickBox';
import { useQuestion } from '../../components/useQuestion';
import { titleAndYear } from '../../movies/movie';
import type { ScreenProps } from '../../navigation/routes';
import { Page, PushedScreen } from '../common/Screen';
import { DayField } from './DayField';
import { useViewingForm } from './useViewingForm';

export function ViewingScreen({ route }: ScreenProps<'Viewing'>) {
  const {
    movie,
    viewing,
    isNew,
    today,
    noteError,
    edit,
    save,
    remove,
    discardQuestion,
  } = useViewingForm(route.params);
  const deletion = useQuestion({
    title: 'Delete this entry?',
    text: 'Its day and note leave your diary. Your rating stays.',
    icon: Trash,
    danger: true,
    answer: 'Delete',
    onConfirm: remove,
  });

  return (
    <PushedScreen
      title={isNew ? 'Add to diary' : 'Diary entry'}
      action={
        !isNew && (
          <IconButton
            icon={Trash}
            tone="danger"
            label="Delete this entry"
            onPress={deletion.ask}
          />
        )
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <Page>
        <Inline gap="m">
          <Poster movie={movie} width={44} />
          <AppText variant="title" numberOfLines={3} fill>
            {titleAndYear(movie)}
          </AppText>
        </Inline>
        <Stack gap="xs">
          <DayField
            day={viewing.watchedOn}
            today={today}
            onChange={watchedOn => edit({ watchedOn })}
          />
          <TickBox
            label="I had seen it before"
            ticked={viewing.rewatch}
            onChange={rewatch => edit({ rewatch })}
          />
        </Stack>
        <TextField
          label="Note (optional)"
          value={viewing.note}
          onChangeText={note => edit({ note })}
          error={noteError}
          hint="Your diary is never sent to anyone."
          placeholder="Who with, where, what stayed with you"
          multiline
        />
      </Page>
      {deletion.dialog}
      {discardQuestion}
    </PushedScreen>
  );
}
