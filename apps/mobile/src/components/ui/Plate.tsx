import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { cuts } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import { PlateFace } from './PlateFace';

export interface PlateProps extends ViewProps {
  fill?: ColorName;
  outline?: ColorName;
  cut?: number;
}

export function Plate({
  fill = 'surface',
  outline,
  cut = cuts.large,
  children,
  ...props
}: PlateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View {...props}>
      <PlateFace fill={colors[fill]} outline={outline && colors[outline]} cut={cut} />
      {children}
    </View>
  );
}
