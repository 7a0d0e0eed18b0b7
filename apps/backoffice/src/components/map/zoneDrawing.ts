import type { Palette } from '@scooter/core';
import type { Position } from 'geojson';
import type { MapLibreMap } from 'maplibre-gl';
import {
  TerraDraw,
  TerraDrawPolygonMode,
  TerraDrawSelectMode,
  type GeoJSONStoreFeatures,
  type HexColor,
} from 'terra-draw';
import { TerraDrawMapLibreGLAdapter } from 'terra-draw-maplibre-gl-adapter';
import type { Shape, ZoneRole } from '../../types/zones';

/** Terra Draw refuses coordinates that are finer than this. */
const DECIMALS = 9;

export type Tool = 'polygon' | 'select';

export interface ZoneDrawing {
  setTool: (tool: Tool) => void;
  removeSelected: () => void;
  stop: () => void;
}

interface Options {
  map: MapLibreMap;
  palette: Palette;
  role: ZoneRole;
  shapes: Shape[];
  onChange: (shapes: Shape[]) => void;
  onSelect: (hasSelection: boolean) => void;
}

function createDraw({ map, palette, role }: Options): TerraDraw {
  const colour = (role === 'service' ? palette.brand : palette.danger) as HexColor;
  const handle = palette.text as HexColor;
  const coordinates = { draggable: true, deletable: true, midpoints: { draggable: true } };
  return new TerraDraw({
    adapter: new TerraDrawMapLibreGLAdapter({ map, coordinatePrecision: DECIMALS }),
    modes: [
      new TerraDrawPolygonMode({
        pointerDistance: 12,
        styles: {
          fillColor: colour,
          fillOpacity: 0.15,
          outlineColor: colour,
          outlineWidth: 2,
          closingPointColor: handle,
        },
      }),
      new TerraDrawSelectMode({
        pointerDistance: 12,
        flags: { polygon: { feature: { coordinates } } },
        styles: {
          selectedPolygonColor: colour,
          selectedPolygonOutlineColor: colour,
          selectionPointColor: handle,
          midPointColor: colour,
        },
      }),
    ],
  });
}

/** Terra Draw edits outlines only, so a shape's holes travel beside its outline, unchanged. */
function toDrawable([outline = [], ...holes]: Shape): GeoJSONStoreFeatures {
  const rounded = outline.map((point) => point.map((degrees) => Number(degrees.toFixed(DECIMALS))));
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [rounded] },
    properties: { mode: 'polygon', holes },
  };
}

function finishedShapes(draw: TerraDraw): Shape[] {
  return draw
    .getSnapshot()
    .flatMap(({ geometry, properties }) =>
      geometry.type === 'Polygon' && !properties.currentlyDrawing
        ? [[...geometry.coordinates, ...((properties.holes ?? []) as Position[][])]]
        : [],
    );
}

export function startZoneDrawing(options: Options): ZoneDrawing {
  const { shapes, onChange, onSelect } = options;
  const draw = createDraw(options);
  draw.start();
  const checks = draw.addFeatures(shapes.map(toDrawable));
  // A shape that cannot be edited must still be saved with the rest.
  const fixedShapes = shapes.filter((_, index) => !checks[index]?.valid);
  let selectedId: string | number | undefined;
  let shapeCount = shapes.length;

  function report(): void {
    const current = [...fixedShapes, ...finishedShapes(draw)];
    shapeCount = current.length;
    onChange(current);
  }

  /** Handles are deleted too, whenever a shape is deselected, so the shapes are counted. */
  function reportRemoval(_ids: unknown, type: string): void {
    if (type === 'delete' && fixedShapes.length + finishedShapes(draw).length < shapeCount)
      report();
  }

  function select(id?: string | number): void {
    selectedId = id;
    onSelect(id !== undefined);
  }

  draw.on('select', select);
  draw.on('deselect', () => select());
  draw.on('finish', report);
  draw.on('change', reportRemoval);

  return {
    setTool: (tool) => draw.setMode(tool),
    removeSelected: () => {
      const id = selectedId;
      if (id === undefined) return;
      draw.deselectFeature(id);
      draw.removeFeatures([id]);
    },
    stop: () => {
      // Stopping empties the drawing, which is not an edit.
      draw.off('change', reportRemoval);
      draw.stop();
    },
  };
}
