import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type Ref,
  type RefObject,
  type SetStateAction,
} from 'react';
import {
  CLOSEST_ZOOM,
  fitted,
  isInView,
  zoomed,
  type Camera,
  type Size,
} from '../../map/camera';
import { cluster, clusterLevel, spotsOf } from '../../map/clusters';
import { closeUp, overview, type Pin, type PinCluster } from '../../map/pins';
import { sheetSize } from '../../map/sheet';
import type { Steerable } from '../../ports/StreetMap';
import { useOpenOccasion } from './OccasionFace';

/** What the street map and the offline map are both given. */
export interface MapProps {
  ref: Ref<Steerable<Camera>>;
  size: Size;
  /** Where the map last rested, or is heading. */
  camera: Camera;
  /** Those in or near the view. */
  clusters: readonly PinCluster[];
  /** The session whose pin stands out. */
  markedId?: string;
  onMove: Dispatch<SetStateAction<Camera>>;
  onPress: (group: PinCluster) => void;
}

/** Where the map was left, which holds for as long as it has the same pins. */
export interface LastView {
  camera: Camera;
  pinCount: number;
}

/** The camera, the clusters and what a tap does, whichever map draws them. */
export function useMapView({
  pins,
  size,
  marked,
  onMark,
  lastView,
}: {
  pins: readonly Pin[];
  size: Size;
  marked?: { sessionId: string };
  onMark: (sessionId: string) => void;
  lastView: RefObject<LastView | null>;
}) {
  const open = useOpenOccasion();
  const ref = useRef<Steerable<Camera>>(null);
  const [camera, setCamera] = useState(
    () =>
      (marked && closeUp(pins, marked.sessionId)) ??
      (lastView.current?.pinCount === pins.length
        ? lastView.current.camera
        : overview(pins, size)),
  );
  useEffect(() => {
    lastView.current = { camera, pinCount: pins.length };
  }, [lastView, camera, pins.length]);

  const level = clusterLevel(camera.zoom);
  const everywhere = useMemo(() => cluster(pins, level), [pins, level]);
  const clusters = useMemo(
    () => everywhere.filter(group => isInView(group, camera, sheetSize(size))),
    [everywhere, camera, size],
  );

  function glideTo(target: Camera) {
    setCamera(target);
    ref.current?.glideTo(target);
  }

  const showMarked = useEffectEvent(() => {
    const target = marked && closeUp(pins, marked.sessionId, camera.zoom);
    if (target) {
      glideTo(target);
    }
  });
  useEffect(() => showMarked(), [marked]);

  function onPress({ members }: PinCluster) {
    const first = members[0]!;
    if (members.length === 1) {
      open(first);
    } else if (spotsOf(members).length === 1) {
      onMark(first.session.id);
    } else {
      glideTo(fitted(members, size, CLOSEST_ZOOM));
    }
  }

  const map: MapProps = {
    ref,
    size,
    camera,
    clusters,
    markedId: marked?.sessionId,
    onMove: setCamera,
    onPress,
  };
  return {
    map,
    zoomBy: (levels: number) => glideTo(zoomed(camera, levels, size)),
    showAll: () => glideTo(overview(pins, size)),
  };
}
