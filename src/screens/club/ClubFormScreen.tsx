import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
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
  const [club, setClub] = useState(original);
  const problem = aliasProblem(club.name, 'a name');

  const { setSaved, discardQuestion } = useFormExit(!isEqual(club, original));
  const save = async () => setSaved(!!(await people.saveClub(club)));

  return (
    <PushedScreen
      title={route.params ? 'Edit club' : 'New club'}
      footer={
        <Button
          label="Save"
          disabled={!!problem || club.memberIds.length === 0}
          onPress={save}
        />
      }
    >
      <PeoplePicker
        title="Members"
        chosen={club.memberIds}
        onChange={memberIds => setClub({ ...club, memberIds })}
      >
        <TextField
          label="Club name"
          hint="The name and the members stay on this phone."
          value={club.name}
          onChangeText={name => setClub({ ...club, name })}
          error={problem}
        />
      </PeoplePicker>
      {discardQuestion}
    </PushedScreen>
  );
}
