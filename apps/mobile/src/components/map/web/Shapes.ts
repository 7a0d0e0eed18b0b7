import type { GeoJSON } from 'geojson';
import type { GeoJSONSource, LayerSpecification, Map as MapLibre } from 'maplibre-gl';
import { PATTERN_PIXEL_RATIO } from './patterns';

const NOTHING: GeoJSON = { type: 'FeatureCollection', features: [] };

/** Layers and their GeoJSON sources. What is set before the style has loaded is drawn once it has. */
export class Shapes<SourceId extends string> {
  private readonly shapes = new Map<string, GeoJSON>();

  constructor(
    private readonly map: MapLibre,
    layers: LayerSpecification[],
    patterns: Record<string, ImageData>,
  ) {
    map.on('style.load', () => {
      for (const [name, image] of Object.entries(patterns)) {
        map.addImage(name, image, { pixelRatio: PATTERN_PIXEL_RATIO });
      }
      for (const layer of layers) {
        if ('source' in layer && !map.getSource(layer.source)) {
          const data = this.shapes.get(layer.source) ?? NOTHING;
          map.addSource(layer.source, { type: 'geojson', data });
        }
        map.addLayer(layer);
      }
    });
  }

  draw(id: SourceId, shape: GeoJSON = NOTHING): void {
    this.shapes.set(id, shape);
    void this.map.getSource<GeoJSONSource>(id)?.setData(shape);
  }
}
