import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useStore } from 'zustand';
import { Announced } from '../../components/Announced';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListHeader } from '../../components/ListHeader';
import { Segments } from '../../components/Segments';
import { Toolbar } from '../../components/Toolbar';
import { nameOf } from '../../people/alias';
import { useData, useFoyer } from '../../stores/hooks';
import { FilterBar } from '../common/FilterBar';

const AIMS = { leastHappy: 'Least happy person', average: 'Group average' };

export function Wishes({ onChangeGuests }: { onChangeGuests: () => void }) {
  const { state, plan } = useFoyer().together;
  const { guests, aim, filter, ...wishes } = useStore(state);
  const peers = useData(data => data.peers);
  const maxSeen = Math.min(wishes.maxSeen, guests.length);
  return (
    <ListHeader>
      <Toolbar
        lead={['You', ...guests.map(id => nameOf(peers.get(id)))].join(', ')}
      >
        <Button
          label="Change"
          spoken="Change who is here"
          variant="plain"
          compact
          onPress={onChangeGuests}
        />
      </Toolbar>
      <Segments
        label="Rank for"
        options={AIMS}
        chosen={aim}
        onChoose={chosen => plan({ aim: chosen })}
      />
      <Toolbar
        lead={
          <Announced>
            {maxSeen === 0
              ? 'Nobody has seen it'
              : `At most ${maxSeen} ${maxSeen === 1 ? 'has' : 'have'} seen it`}
          </Announced>
        }
      >
        <IconButton
          icon={Minus}
          label="Fewer may have seen it"
          disabled={maxSeen === 0}
          onPress={() => plan({ maxSeen: maxSeen - 1 })}
        />
        <IconButton
          icon={Plus}
          label="More may have seen it"
          disabled={maxSeen === guests.length}
          onPress={() => plan({ maxSeen: maxSeen + 1 })}
        />
      </Toolbar>
      <FilterBar filter={filter} onChange={next => plan({ filter: next })} />
    </ListHeader>
  );
}
