import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { useTheme } from '../../hooks/useTheme';

interface IconProps {
  icon: IconDefinition;
  color?: ColorName;
  size?: number;
}

/** Always decoration: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon,
  color = 'text',
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} color={colors[color]} size={size} />
    </View>
  );
});
