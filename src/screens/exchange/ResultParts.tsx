/** What the results of an exchange and of a club night have in common. */
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { FactRow } from '../../components/CardRows';
import { EmptyState } from '../../components/EmptyState';
import { Figures } from '../../components/Figures';
import { Inline, Stack } from '../../components/Stack';
import { formatDayAndTime } from '../../lib/dates';
import { describePlace } from '../../map/places/placeLabel';
import type { ExchangeSession } from '../../model/people';
import { useAppNavigation } from '../../navigation/routes';
import { useExchange } from './useExchange';

export function ResultButtons({ session }: { session?: ExchangeSession }) {
  const navigation = useAppNavigation();
  const isOnAir = useExchange(state => state.mode === 'on');
  const params = session && { sessionId: session.id };
  return (
    <Inline wrap>
      <Button
        label="View on map"
        icon={MapPin}
        variant="outlined"
        grow
        disabled={!session}
        onPress={() => navigation.popTo('Tabs', { screen: 'Map', params })}
      />
      <Button
        label="Done"
        grow
        onPress={() =>
          navigation.popTo('Tabs', isOnAir ? { screen: 'Exchange' } : undefined)
        }
      />
    </Inline>
  );
}

export function ResultCard({
  session,
  figures,
  children,
}: ComponentProps<typeof Figures> & {
  session: ExchangeSession;
  children?: ReactNode;
}) {
  const isLocating = useExchange(state => state.locating === session.id);
  return (
    <RowCard>
      <Stack padded>
        <Figures figures={figures} />
      </Stack>
      {children}
      <FactRow
        label="Place"
        value={isLocating ? 'Locating…' : describePlace(session)}
      />
      <FactRow label="Time" value={formatDayAndTime(session.startedAt)} />
    </RowCard>
  );
}

export function Forgotten() {
  return (
    <EmptyState
      icon={Users}
      title="You forgot them"
      text="Their ratings are gone from this phone."
    />
  );
}
