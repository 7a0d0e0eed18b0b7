import type { Palette } from '@scooter/core';
import type { MapStyleElement } from 'react-native-maps';

/** Quiet streets in the theme's colours, so that pins and zones are all that stands out. */
export function streetStyle(colors: Palette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.ground }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.ground }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.surface }] },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: colors.line }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.line }] },
  ];
}
