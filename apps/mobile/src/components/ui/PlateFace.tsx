import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { PlateFaceProps } from '../../types/ui';

/** Fills its parent with the cut-cornered shape. */
export function PlateFace({ fill, outline, cut }: PlateFaceProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const edge = outline ? 0.5 : 0;
  const right = width - edge;
  const bottom = height - edge;
  const points = [
    cut,
    edge,
    right,
    edge,
    right,
    height - cut,
    width - cut,
    bottom,
    edge,
    bottom,
    edge,
    cut,
  ];

  return (
    <View style={styles.face} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg width={width} height={height}>
        <Polygon points={points.join(' ')} fill={fill} stroke={outline} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
