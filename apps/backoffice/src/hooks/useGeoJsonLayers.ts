import type { GeoJSON } from 'geojson';
import type { GeoJSONSource, LayerSpecification } from 'maplibre-gl';
import { useEffect } from 'react';
import { useMap } from './useContexts';

/** Draws data with layers that share one source. Both must keep their identity between renders. */
export function useGeoJsonLayers(
  sourceId: string,
  layers: LayerSpecification[],
  data?: GeoJSON,
): void {
  const map = useMap();

  useEffect(() => {
    map.addSource(sourceId, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      promoteId: 'id',
    });
    for (const layer of layers) map.addLayer(layer);
    return () => {
      for (const layer of layers) map.removeLayer(layer.id);
      map.removeSource(sourceId);
    };
  }, [map, sourceId, layers]);

  useEffect(() => {
    if (data) void map.getSource<GeoJSONSource>(sourceId)?.setData(data);
  }, [map, sourceId, layers, data]);
}
