import type { MapLibreMap } from 'maplibre-gl';
import { createMap, type MapLook, type StartedMap } from './createMap';

/** Starting WebGL takes longer than all else on a page, so the last map waits for the next one. */
let spare: (StartedMap & MapLook) | undefined;

function takeMap(look: MapLook): StartedMap {
  const taken = spare;
  spare = undefined;
  if (taken?.styleUrl === look.styleUrl && taken.palette === look.palette) return taken;
  discard(taken);
  return createMap(look);
}

/** React cleans a parent up before its children, and they still need the map to leave it. */
function discard(unwanted: StartedMap | undefined): void {
  if (unwanted) queueMicrotask(() => unwanted.map.remove());
}

function fitContainer(map: MapLibreMap): void {
  const [container, canvas] = [map.getContainer(), map.getCanvas()];
  if (
    container.clientWidth !== canvas.clientWidth ||
    container.clientHeight !== canvas.clientHeight
  )
    map.resize();
}

/** Shows a map with no layers of ours in `host`. Gives the function that hands it back. */
export function borrowMap(
  host: HTMLElement,
  look: MapLook,
  onReady: (map: MapLibreMap) => void,
): () => void {
  const { map, ready } = takeMap(look);
  let isBorrowed = true;
  host.append(map.getContainer());
  fitContainer(map);
  const observer = new ResizeObserver(() => host.isConnected && fitContainer(map));
  observer.observe(host);
  void ready.then(() => isBorrowed && onReady(map));

  return () => {
    isBorrowed = false;
    observer.disconnect();
    map.getContainer().remove();
    map.getCanvas().style.cursor = '';
    discard(spare);
    spare = { map, ready, ...look };
  };
}
