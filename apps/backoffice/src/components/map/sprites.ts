import { VEHICLE_STATES, VEHICLE_TYPES, type Palette, type VehicleType } from '@scooter/core';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { VEHICLE_STATUSES } from '../format/labels';

const PIXEL_RATIO = 2;
const BADGE = 'M8 1h23v23l-7 7H1V8z';
const WHEELS = 'M7 21a3 3 0 1 0 6 0 3 3 0 1 0-6 0M19 21a3 3 0 1 0 6 0 3 3 0 1 0-6 0';
const GLYPHS: Record<VehicleType, string> = {
  scooter: `${WHEELS}M7 15h7l1 5h3l3-4-2-7h-3M8 12h5`,
  bike: `${WHEELS}M10 21l3-7h7l-4 7h-6M22 21l-3-11h3M11 11h4`,
};

type Painter = (context: OffscreenCanvasRenderingContext2D) => void;

function addSprite(map: MapLibreMap, name: string, sizePx: number, paint: Painter): void {
  const side = sizePx * PIXEL_RATIO;
  // Drawn in memory, since reading pixels back would wait for the graphics card.
  const context = new OffscreenCanvas(side, side).getContext('2d', { willReadFrequently: true });
  if (!context) return;
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  paint(context);
  map.addImage(name, context.getImageData(0, 0, side, side), { pixelRatio: PIXEL_RATIO });
}

function paintPin(type: VehicleType, colour: string, palette: Palette): Painter {
  return (context) => {
    context.fillStyle = colour;
    context.strokeStyle = palette.surface;
    context.lineWidth = 1.75;
    context.fill(new Path2D(BADGE));
    context.stroke(new Path2D(BADGE));
    context.stroke(new Path2D(GLYPHS[type]));
  };
}

/** Draws the map's images in code: `grid`, and a pin such as `bike:reserved` for each kind. */
export function addSprites(map: MapLibreMap, palette: Palette): void {
  addSprite(map, 'grid', 32, (context) => {
    context.fillStyle = palette.surface;
    context.fillRect(0, 0, 32, 32);
    context.strokeStyle = palette.line;
    context.lineWidth = 0.5;
    context.strokeRect(0, 0, 32, 32);
  });
  for (const type of VEHICLE_TYPES) {
    for (const state of VEHICLE_STATES) {
      const colour = palette[VEHICLE_STATUSES[state].tone];
      addSprite(map, `${type}:${state}`, 32, paintPin(type, colour, palette));
    }
  }
}
