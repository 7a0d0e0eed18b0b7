import type { VehicleType } from '@scooter/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const VIEW_WIDTH = 240;
const VIEW_HEIGHT = 140;

interface Drawing {
  wheels: { xs: number[]; y: number; radius: number; hubRadius: number };
  /** Drawn in the vehicle's colour. */
  body: string;
  fittings: string;
}

type Subject = VehicleType | 'motorcycle';

const DRAWINGS: Record<Subject, Drawing> = {
  scooter: {
    wheels: { xs: [84, 204], y: 114, radius: 20, hubRadius: 7 },
    body: 'M56 96L66 70H128L124 88L134 100H158L172 82L168 44L182 40L198 74L178 96L168 112H114L102 88H70Z M182 98L194 86H214L226 96',
    fittings:
      'M76 70L80 58H124L132 64L128 70 M46 34H70V56H40V40Z M40 45H70 M56 56L66 70 M175 42L170 26H154 M170 26H182L186 34L173 36 M168 26L163 10H156 M193 80L204 114 M84 114L114 106',
  },
  motorcycle: {
    wheels: { xs: [78, 204], y: 107, radius: 27, hubRadius: 8 },
    body: 'M52 52L86 60H116L132 44H160L172 56L156 74H112L80 70Z M176 88L188 73H216 M177 38H190L195 52H183Z',
    fittings:
      'M118 74L114 102L124 114H154L162 98L156 74 M127 85H148 M127 94H148 M78 107L114 100 M104 74L96 103 M172 30L204 107 M172 30L168 24H152 M166 24L161 10H154 M84 59L88 52H122',
  },
  bike: {
    wheels: { xs: [78, 200], y: 103, radius: 31, hubRadius: 3 },
    body: 'M78 103L112 58L128 103Z M128 103H138L182 50 M143 88L166 60L174 66L151 94Z M176 32L188 70L200 103',
    fittings:
      'M112 58L106 42 M94 40H120 M176 32L174 22H158 M186 32H214L210 52H190Z M128 103L134 119H142 M50 64H106',
  },
};

const SPEED_LINES = 'M10 70H46 M2 86H38 M18 102H40';

interface VehicleDrawingProps {
  type: Subject;
  width: number;
}

export const VehicleDrawing = memo(function VehicleDrawing({
  type,
  width,
}: VehicleDrawingProps): ReactElement {
  const { colors } = useTheme();
  const { wheels, body, fittings } = DRAWINGS[type];
  const accent = type === 'bike' ? colors.bike : colors.brand;

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <G
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          {wheels.xs.map((x) => (
            <G key={x}>
              <Circle cx={x} cy={wheels.y} r={wheels.radius} />
              <Circle cx={x} cy={wheels.y} r={wheels.hubRadius} />
            </G>
          ))}
          <Path d={fittings} />
          <Path d={body} stroke={accent} />
          <Path d={SPEED_LINES} stroke={colors.muted} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
});
