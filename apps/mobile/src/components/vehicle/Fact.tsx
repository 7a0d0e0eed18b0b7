import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { space } from '../../contexts/theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface FactProps {
  icon: IconDefinition;
  text: string;
  /** Makes the fact stand out. */
  color?: ColorName;
}

/** One short line behind an icon. */
export function Fact({ icon, text, color }: FactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={16} color={color ?? 'muted'} />
      <Text variant={color ? 'strong' : 'body'} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});
