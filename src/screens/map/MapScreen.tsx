import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useMemo, useRef, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Segments } from '../../components/Segments';
import type { ScreenProps } from '../../navigation/routes';
import { occasionsOf } from '../../people/occasions';
import { useCollectedReady, useData } from '../../stores/hooks';
import { GoToExchange } from '../common/GoToExchange';
import { TabScreen } from '../common/Screen';
import { useMeetings } from '../common/useMeetings';
import { PeopleList } from '../people/PeopleList';
import { MeetingMap } from './MeetingMap';
import { Timeline } from './Timeline';
import type { LastView } from './useMapView';

const VIEWS = { map: 'Map', timeline: 'Timeline', people: 'People' };
type ViewName = keyof typeof VIEWS;

const NOTHING_YET = {
  map: {
    icon: MapPinned,
    title: 'No pins yet',
    text: 'Each time you exchange ratings with someone, a pin marks where you met.',
  },
  timeline: {
    icon: CalendarDays,
    title: 'No meetings yet',
    text: 'Each time you exchange ratings with someone, it is listed here by day.',
  },
  people: {
    icon: Users,
    title: 'Nobody met yet',
    text: 'Exchange ratings with someone to see how well your tastes match.',
  },
};

export function MapScreen({ route: { params } }: ScreenProps<'Map'>) {
  const ready = useCollectedReady();
  const peers = useData(data => data.peers);
  const clubs = useData(data => data.clubs);
  const all = useMeetings();
  const meetings = useMemo(() => occasionsOf(all, clubs), [all, clubs]);

  const lastView = useRef<LastView>(null);
  const [{ view, landing }, show] = useState<{
    view: ViewName;
    landing?: typeof params;
  }>({ view: 'map', landing: params });
  // Each "View on map" brings new params, even for the same session.
  useEffect(
    () =>
      show(shown => ({ view: params ? 'map' : shown.view, landing: params })),
    [params],
  );

  return (
    <TabScreen title="Map">
      <Segments
        label="View"
        underHeader
        options={VIEWS}
        chosen={view}
        onChoose={chosen => show({ view: chosen })}
      />
      {!ready ? (
        <Loading text="Reading your meetings…" />
      ) : (view === 'people' ? peers.size : meetings.length) === 0 ? (
        <EmptyState {...NOTHING_YET[view]}>
          <GoToExchange />
        </EmptyState>
      ) : (
        {
          map: (
            <MeetingMap
              meetings={meetings}
              landing={landing}
              lastView={lastView}
            />
          ),
          timeline: <Timeline meetings={meetings} />,
          people: <PeopleList />,
        }[view]
      )}
    </TabScreen>
  );
}
