import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { ConfirmedRow } from '../../components/ConfirmedRow';
import { IconButton } from '../../components/IconButton';
import { RowSection } from '../../components/RowSection';
import { Segments } from '../../components/Segments';
import { AT_A_TIME, useFirstFew } from '../../components/useFirstFew';
import { rowsWhere } from '../../lib/rows';
import type { Club } from '../../model/people';
import {
  useAppNavigation,
  useGoBack,
  type ScreenProps,
} from '../../navigation/routes';
import { useData, useFoyer } from '../../stores/hooks';
import { Page, PushedScreen } from '../common/Screen';
import { Person } from '../people/PeopleList';
import { useEveryoneMet } from '../people/useEveryoneMet';
import { ClubMovies } from './ClubMovies';
import { useStartClubNight } from './useClubNight';

const VIEWS = { movies: 'Movies', members: 'Members' };

export function ClubScreen({ route }: ScreenProps<'Club'>) {
  const navigation = useAppNavigation();
  const club = useData(data => data.clubs.get(route.params.clubId));
  const start = useStartClubNight();
  const [view, setView] = useState<keyof typeof VIEWS>('movies');
  if (!club) {
    return <PushedScreen title="Club">{null}</PushedScreen>;
  }
  return (
    <PushedScreen
      title={club.name}
      action={
        <IconButton
          icon={Pencil}
          label="Edit club"
          onPress={() => navigation.navigate('ClubForm', route.params)}
        />
      }
      footer={<Button label="Start club night" onPress={() => start(club)} />}
    >
      <Segments
        label="View"
        underHeader
        options={VIEWS}
        chosen={view}
        onChoose={setView}
      />
      {view === 'movies' ? <ClubMovies club={club} /> : <Members club={club} />}
    </PushedScreen>
  );
}

function Members({ club }: { club: Club }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { people } = useFoyer();
  const start = useStartClubNight();
  const peers = useData(data => data.peers);
  const members = useEveryoneMet(
    useMemo(
      () => rowsWhere(peers, (_, id) => club.memberIds.includes(id)),
      [peers, club],
    ),
    'match',
  );
  const { shown, more } = useFirstFew(members ?? [], VIEWS.members, AT_A_TIME);
  return (
    <Page>
      <RowCard>
        <PressRow
          label="See who is here first"
          detail="To leave someone out tonight"
          onPress={() => start(club, { waitFirst: true })}
        />
        <PressRow
          label="Send as a file"
          detail="For members who are away"
          onPress={() =>
            navigation.navigate('SendFile', { peerIds: club.memberIds })
          }
        />
      </RowCard>
      <RowSection
        title="By taste match"
        rows={shown.map(member => (
          <Person key={member.peer.peerId} {...member} />
        ))}
      >
        {more}
      </RowSection>
      <RowCard danger>
        <ConfirmedRow
          label="Delete this club"
          icon={Trash}
          danger
          question="Its members, their ratings and your meetings stay."
          answer="Delete"
          onConfirm={async () => (await people.deleteClub(club)) && goBack()}
        />
      </RowCard>
    </Page>
  );
}
