import { useEffect } from 'react';
import { useMap } from './useContexts';

/** Makes what the map draws on these layers clickable. */
export function useFeatureClicks(
  layerIds: string[],
  onClick: ((featureId: string) => void) | undefined,
): void {
  const map = useMap();
  useEffect(() => {
    if (!onClick) return;
    const setCursor = (cursor: string) => () => (map.getCanvas().style.cursor = cursor);
    const listeners = [
      map.on('click', layerIds, ({ features }) => onClick(String(features?.[0]?.id))),
      map.on('mouseenter', layerIds, setCursor('pointer')),
      map.on('mouseleave', layerIds, setCursor('')),
    ];
    return () => listeners.forEach((listener) => listener.unsubscribe());
  }, [map, layerIds, onClick]);
}
