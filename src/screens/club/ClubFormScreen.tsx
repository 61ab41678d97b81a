import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useTicked } from '../../components/useTicked';
import type { ScreenProps } from '../../navigation/routes';
import { aliasProblem } from '../../people/alias';
import { nextClub } from '../../people/clubs';
import { useData, useFoyer } from '../../stores/hooks';
import { PushedScreen } from '../common/Screen';
import { useFormExit } from '../common/useFormExit';
import { PeoplePicker } from '../people/PeoplePicker';

export function ClubFormScreen({ route }: ScreenProps<'ClubForm'>) {
  const { people, ports } = useFoyer();
  const clubs = useData(data => data.clubs);
  const [original] = useState(
    () =>
      clubs.get(route.params?.clubId ?? '') ??
      nextClub(clubs, ports.clock.now()),
  );
  const [name, setName] = useState(original.name);
  const [memberIds, toggle] = useTicked(original.memberIds);
  const club = { ...original, name, memberIds };
  const problem = aliasProblem(name, 'a name');

  const { setSaved, discardQuestion } = useFormExit(!isEqual(club, original));
  const save = async () => setSaved(!!(await people.saveClub(club)));

  return (
    <PushedScreen
      title={route.params ? 'Edit club' : 'New club'}
      footer={
        <Button
          label="Save"
          disabled={!!problem || memberIds.length === 0}
          onPress={save}
        />
      }
    >
      <PeoplePicker title="Members" chosen={memberIds} onToggle={toggle}>
        <TextField
          label="Club name"
          hint="The name and the members stay on this phone."
          value={name}
          onChangeText={setName}
          error={problem}
        />
      </PeoplePicker>
      {discardQuestion}
    </PushedScreen>
  );
}
