import { palettes, type VehicleType } from '@scooter/core';

export type PinLook =
  | { kind: 'vehicle'; type: VehicleType; bars: number; range: string }
  | { kind: 'staleVehicle'; type: VehicleType }
  | { kind: 'cluster'; count: string; isStale: boolean }
  | { kind: 'place' }
  | { kind: 'selection'; isWide: boolean };

/** Every pin is drawn on one canvas, with its tip at the anchor, so that any two can be stacked. */
export const PIN_SIZE = { width: 84, height: 60 };
export const PIN_ANCHOR = { x: 0.5, y: 0.9 };
export const PIN_FONT = 'Saira_600SemiBold';

// Pins carry their own ground and a white rim, so one set serves both themes.
const { brand, bike, onPanel, glow } = palettes.light;
const { panel } = palettes.dark;
const STALE_GREY = '#6E6A7C';

const GLYPHS: Record<VehicleType | 'place', string> = {
  scooter:
    'M10 14.5H2v-1a4 4 0 0 1 4-4h4v5h4l3.5-4.5V5H15M5.5 6.5h4.5M3.5 17a2.5 2.5 0 0 0 5 0M16.5 17a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0',
  bike: 'M1.5 16a4 4 0 1 0 8 0a4 4 0 1 0-8 0M14.5 16a4 4 0 1 0 8 0a4 4 0 1 0-8 0M5.5 16l4-7H16l-4 7zM18.5 16L15 5.5h2.5M8 6.5h3',
  place: 'M3 10l2-6h14l2 6zM5 10v10h14V10M10 20v-6h4v6',
};

function badge(width: number, fill: string, hasTip = true): string {
  const left = (PIN_SIZE.width - width) / 2;
  const right = left + width;
  const tip = hasTip ? 'H48L42 54L36 46' : '';
  const outline = `M${left + 8} 12H${right}V38L${right - 8} 46${tip}H${left}V20Z`;
  return `<path d="${outline}" fill="${fill}" stroke="${onPanel}" stroke-width="1.5"/>`;
}

function selectionFrame(left: number): string {
  const right = PIN_SIZE.width - left;
  const outline = `M${left + 11} 7H${right}V40L${right - 11} 51H51L42 59L33 51H${left}V18Z`;
  return `<path d="${outline}" fill="${panel}" stroke="${glow}" stroke-width="1.5"/>`;
}

function glyph(name: keyof typeof GLYPHS, x: number): string {
  return `<path transform="translate(${x} 17)" d="${GLYPHS[name]}" fill="none" stroke="${onPanel}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function label(text: string, x: number, y: number, size: number): string {
  return `<text x="${x}" y="${y}" font-size="${size}" font-family="${PIN_FONT}, Saira SemiBold" text-anchor="middle" fill="${onPanel}">${text}</text>`;
}

/** Inside a battery's outline, the kilometres read as what is left in it and not as a distance. */
function battery(range: string, lit: number): string {
  const outline = `<path d="M36.5 16.5H70v23H36.5zM70 25h1.5v6H70" fill="none" stroke="${onPanel}" stroke-width="1.3" stroke-linejoin="round"/>`;
  const bars = [0, 1, 2, 3, 4].map(
    (bar) =>
      `<path d="M${40.5 + bar * 5.6} 31h4.4l-1.6 6h-4.4z" fill="${onPanel}" opacity="${bar < lit ? 1 : 0.3}"/>`,
  );
  const figure = label(`${range} km`, 53.3, 27.5, range.length > 2 ? 8.4 : 10);
  return `<g class="battery">${outline}${figure}${bars.join('')}</g>`;
}

function shapes(look: PinLook): string {
  switch (look.kind) {
    case 'vehicle':
      return (
        badge(68, look.type === 'bike' ? bike : brand) +
        glyph(look.type, 11) +
        battery(look.range, look.bars)
      );
    case 'staleVehicle':
      return badge(42, STALE_GREY) + glyph(look.type, 30);
    case 'cluster':
      return (
        badge(look.count.length > 2 ? 52 : 42, look.isStale ? STALE_GREY : panel, false) +
        label(look.count, 42, 35, 16)
      );
    case 'place':
      return badge(42, brand) + glyph('place', 30);
    case 'selection':
      return selectionFrame(look.isWide ? 3 : 16);
  }
}

/** The web draws this markup as it is. Phones show the PNG files that are rendered from it. */
export function pinSvg(...layers: PinLook[]): string {
  const { width, height } = PIN_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" aria-hidden="true">${layers.map(shapes).join('')}</svg>`;
}
