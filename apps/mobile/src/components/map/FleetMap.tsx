import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import type { FleetMapProps, Viewport } from '../../types/map';
import { CLUSTER_ZOOM_STEP, NO_INSET } from './camera';
import { initialCamera, moveCamera, toCoordinate, toViewport } from './native/googleCamera';
import { PinMarker } from './native/PinMarker';
import { streetStyle } from './native/streetStyle';
import { ZonePolygons } from './native/ZonePolygons';
import { usePins, type Pin } from './usePins';

export const FleetMap = memo(function FleetMap(props: FleetMapProps): ReactElement {
  const { focus, zones, route, position, inset = NO_INSET, onSelect, onPressGround } = props;
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { width } = useWindowDimensions();
  const isAnimated = !useReducedMotion();
  const map = useRef<MapView>(null);
  const zoom = useRef(0);
  const [isReady, setReady] = useState(false);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const pins = usePins(props, viewport);

  useEffect(() => {
    if (isReady && map.current) moveCamera(map.current, focus, isAnimated);
  }, [isReady, focus, isAnimated]);

  // Markers are memoised, so the handler that they get must outlast the caller's renders.
  const select = useRef(onSelect);
  useEffect(() => {
    select.current = onSelect;
  });
  const pressPin = useCallback(
    (pin: Pin) => {
      if (pin.look.kind !== 'cluster') return select.current?.(pin.id);
      const closer = { centre: pin, zoom: zoom.current + CLUSTER_ZOOM_STEP };
      if (map.current) moveCamera(map.current, closer, isAnimated);
    },
    [isAnimated],
  );

  return (
    <MapView
      ref={map}
      accessibilityLabel={t('map.title')}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera(focus)}
      customMapStyle={streetStyle(colors)}
      userInterfaceStyle={scheme}
      // Android has no map to pad until it is ready.
      mapPadding={isReady ? { ...inset, left: 0, right: 0 } : undefined}
      showsUserLocation={Boolean(position)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => {
        const next = toViewport(region, width);
        zoom.current = next.zoom;
        setViewport(next);
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPressGround?.();
      }}
    >
      {zones && viewport && <ZonePolygons zones={zones} viewport={viewport} />}
      {route && (
        <Polyline
          coordinates={route.map(toCoordinate)}
          strokeColor={colors.text}
          strokeWidth={4}
          zIndex={3}
        />
      )}
      {pins.map((pin) => (
        <PinMarker key={pin.id} pin={pin} onPress={pressPin} />
      ))}
    </MapView>
  );
});
