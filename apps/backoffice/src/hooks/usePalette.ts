import { useComputedColorScheme } from '@mantine/core';
import { palettes, type Palette } from '@scooter/core';

/** The theme's colours as values, for what is drawn on a canvas and cannot read CSS. */
export function usePalette(): Palette {
  return palettes[useComputedColorScheme(undefined, { getInitialValueInEffect: false })];
}
