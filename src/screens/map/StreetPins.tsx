import { useImperativeHandle, useRef } from 'react';
import { areaOf, cameraOn } from '../../map/camera';
import { unproject } from '../../map/mercator';
import { describeCluster, holds } from '../../map/pins';
import type { Area, Steerable, StreetMap } from '../../ports/StreetMap';
import { PinFace } from './PinFace';
import type { MapProps } from './useMapView';

/** The pins on the platform's map, which thinks in degrees. */
export function StreetPins({
  streetMap,
  onNoTiles,
  ref,
  size,
  camera,
  clusters,
  markedId,
  onMove,
  onPress,
}: MapProps & { streetMap: StreetMap; onNoTiles: () => void }) {
  const view = useRef<Steerable<Area>>(null);
  useImperativeHandle(ref, () => ({
    glideTo: target => view.current?.glideTo(areaOf(target, size)),
  }));
  return (
    <streetMap.View
      ref={view}
      start={areaOf(camera, size)}
      onRest={area => onMove(cameraOn(area, size))}
      onNoTiles={onNoTiles}
      markers={clusters.map(group => {
        const { members } = group;
        const marked = holds(members, markedId);
        return {
          key: `${members[0]!.session.id} ${members.length} ${marked}`,
          spot: unproject(group),
          label: describeCluster(group),
          face: <PinFace group={group} marked={marked} />,
          onPress: () => onPress(group),
        };
      })}
    />
  );
}
