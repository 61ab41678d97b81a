import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import {
  newPhrase,
  PHRASE_WORDS,
  phraseProblem,
} from '../../exchange/club/phrase';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { nextClub } from '../../people/clubs';
import { useData, useFoyer } from '../../stores/hooks';
import { Page, PushedScreen } from '../common/Screen';
import { useStartClubNight } from './useClubNight';

/** A club's first evening, or one with newcomers. */
export function ClubPhraseScreen({ route }: ScreenProps<'ClubPhrase'>) {
  const navigation = useAppNavigation();
  const { clock } = useFoyer().ports;
  const clubs = useData(data => data.clubs);
  const hasMetAnyone = useData(data => data.peers.size > 0);
  const club = clubs.get(route.params?.clubId ?? '');
  const start = useStartClubNight();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const problem = phraseProblem(typed);

  const startWith = (phrase: string) =>
    start(club ?? nextClub(clubs, clock.now()), { phrase });
  const join = () => (problem ? setTried(true) : startWith(typed));

  return (
    <PushedScreen title={club ? 'Welcome newcomers' : 'New club'}>
      <Page>
        <AppText tone="soft">
          One phone shows a phrase, and everyone else types it. Next time, one
          tap is enough.
        </AppText>
        <Stack gap="m">
          <TextField
            label="Tonight's phrase"
            hint={`${PHRASE_WORDS} words, in order.`}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={join}
            error={tried ? problem : null}
            maxLength={80}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
          />
          <Button label="Join" onPress={join} />
        </Stack>
        <RowCard>
          <PressRow
            label="Show a phrase"
            detail="If nobody else is showing one"
            onPress={() => startWith(newPhrase())}
          />
          {!club && hasMetAnyone && (
            <PressRow
              label="Choose from people you have met"
              detail="No phrase is needed"
              onPress={() => navigation.replace('ClubForm')}
            />
          )}
        </RowCard>
      </Page>
    </PushedScreen>
  );
}
