import type { LatLng } from '@scooter/core/api';
import type MapView from 'react-native-maps';
import type { Camera, LatLng as Coordinate, Region } from 'react-native-maps';
import type { MapFocus, Viewport } from '../../../types/map';
import { boundsToFit, CAMERA_MOVE_MS, startingCamera } from '../camera';

const TILE_PT = 512;
/** Google's tiles are half as wide as ours, so the same view has a zoom one higher. */
const GOOGLE_ZOOM_OFFSET = 1;

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function toViewport(region: Region, widthPt: number): Viewport {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    bounds: [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ],
    zoom: Math.log2((360 * widthPt) / (TILE_PT * longitudeDelta)),
  };
}

export function initialCamera(focus: MapFocus): Camera {
  const { centre, zoom } = startingCamera(focus);
  return { center: toCoordinate(centre), zoom: zoom + GOOGLE_ZOOM_OFFSET, heading: 0, pitch: 0 };
}

interface Move {
  isAnimated: boolean;
  fitPaddingPt: number | null;
}

export function moveCamera(
  map: MapView,
  focus: MapFocus,
  { isAnimated, fitPaddingPt: pad }: Move,
): void {
  if ('fit' in focus) {
    if (pad === null) return;
    const [west, south, east, north] = boundsToFit(focus.fit);
    const corners = [
      toCoordinate({ lat: south, lng: west }),
      toCoordinate({ lat: north, lng: east }),
    ];
    const edgePadding = { top: pad, right: pad, bottom: pad, left: pad };
    return map.fitToCoordinates(corners, { edgePadding, animated: isAnimated });
  }
  const camera: Partial<Camera> = { center: toCoordinate(focus.centre) };
  if (focus.zoom !== undefined) camera.zoom = focus.zoom + GOOGLE_ZOOM_OFFSET;
  if (isAnimated) map.animateCamera(camera, { duration: CAMERA_MOVE_MS });
  else map.setCamera(camera);
}
