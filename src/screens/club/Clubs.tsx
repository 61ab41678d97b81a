import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { RowCard, Section } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { listOf } from '../../lib/rows';
import { counted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useData, useFoyer } from '../../stores/hooks';

export function Clubs() {
  const navigation = useAppNavigation();
  const { clubNight } = useFoyer();
  const clubs = useData(data => data.clubs);
  return (
    <Section title="Clubs">
      {listOf(clubs)
        .sort((a, b) => a.createdAt - b.createdAt)
        .map(club => (
          <RowCard key={club.id}>
            <PressRow
              label={club.name}
              detail={`You and ${counted(club.memberIds.length, 'other')}`}
              onPress={() => navigation.navigate('Club', { clubId: club.id })}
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
            clubs.size === 0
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
