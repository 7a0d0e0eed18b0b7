import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { useTheme } from '../../hooks/useTheme';

interface BarGaugeProps {
  /** From 0 to 1. */
  fraction: number;
  bars?: number;
  height?: number;
  color?: ColorName;
}

/** Slanted bars. They only illustrate, so put the figure in text beside them. */
export function BarGauge({
  fraction,
  bars = 5,
  height = 14,
  color = 'brand',
}: BarGaugeProps): ReactElement {
  const { colors } = useTheme();
  const lit = Math.ceil(fraction * bars);
  const span = bars * 9 + 1;

  return (
    <View aria-hidden>
      <Svg width={(span / 14) * height} height={height} viewBox={`0 0 ${span} 14`}>
        {Array.from({ length: bars }, (_, index) => (
          <Path
            key={index}
            d={`M${index * 9 + 4} 0h6l-4 14h-6z`}
            fill={index < lit ? colors[color] : colors.line}
          />
        ))}
      </Svg>
    </View>
  );
}
