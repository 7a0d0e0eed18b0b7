import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { useTheme } from '../../hooks/useTheme';

const SEGMENTS = 30;
const SWEEP_DEG = 240;
const GAP_DEG = 2.4;
const RADIUS = 46;
/** The arc is open at the bottom, so it needs only this much of a square. */
const HEIGHT_RATIO = 0.78;

const PATHS = Array.from({ length: SEGMENTS }, (_, index) => {
  const stepDeg = SWEEP_DEG / SEGMENTS;
  const fromDeg = index * stepDeg - SWEEP_DEG / 2 + GAP_DEG / 2;
  return `M${pointAt(fromDeg)} A${RADIUS} ${RADIUS} 0 0 1 ${pointAt(fromDeg + stepDeg - GAP_DEG)}`;
});

interface ArcGaugeProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color?: ColorName;
  /** The figure at its centre, which also speaks for it to a screen reader. */
  children?: ReactNode;
}

export function ArcGauge({
  fraction,
  size,
  color = 'brand',
  children,
}: ArcGaugeProps): ReactElement {
  const { colors } = useTheme();
  const lit = Math.ceil(Math.max(0, fraction) * SEGMENTS);
  const height = size * HEIGHT_RATIO;

  return (
    <View style={[styles.gauge, { width: size, height, paddingTop: size * 0.16 }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={height} viewBox={`0 0 100 ${100 * HEIGHT_RATIO}`} fill="none">
          <Path d={PATHS.join(' ')} stroke={colors.muted} strokeOpacity={0.25} strokeWidth={7} />
          {lit > 0 && (
            <Path d={PATHS.slice(0, lit).join(' ')} stroke={colors[color]} strokeWidth={7} />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

function pointAt(degreesFromTop: number): string {
  const radians = (degreesFromTop * Math.PI) / 180;
  return `${50 + RADIUS * Math.sin(radians)} ${50 - RADIUS * Math.cos(radians)}`;
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
