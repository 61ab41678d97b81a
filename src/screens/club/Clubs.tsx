import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { RowCard, Section } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { counted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';
import { useClubs } from '../common/useClubs';

export function Clubs() {
  const navigation = useAppNavigation();
  const { clubNight } = useFoyer();
  const clubs = useClubs();
  return (
    <Section title="Clubs">
      {clubs.map(club => (
        <RowCard key={club.id}>
          <PressRow
            label={club.name}
            detail={
              club.memberIds.length > 0
                ? `You and ${counted(club.memberIds.length, 'other')}`
                : 'Only you'
            }
            onPress={() => navigation.navigate('Club', { clubId: club.id })}
          />
          <PressRow
            label="Welcome newcomers"
            detail="Everyone types one phrase"
            onPress={() =>
              navigation.navigate('ClubPhrase', { clubId: club.id })
            }
          />
          <Button
            label="Start club night"
            spoken={`Start club night, ${club.name}`}
            variant="plain"
            onPress={() => clubNight.start(club)}
          />
        </RowCard>
      ))}
      <RowCard>
        <PressRow
          label="New club"
          detail={
            clubs.length === 0
              ? 'Start or join one, and exchange with a whole room at once'
              : undefined
          }
          icon={Plus}
          onPress={() => navigation.navigate('ClubPhrase')}
        />
      </RowCard>
    </Section>
  );
}
