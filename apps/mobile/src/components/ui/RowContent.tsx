import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { MAIN_ACTION_HEIGHT, space } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface RowText {
  title: string;
  detail?: string;
  icon?: IconDefinition;
  iconColor?: ColorName;
  titleColor?: ColorName;
}

/** The layout that every kind of row shares. Its children stand at the right. */
export function RowContent(props: RowText & { children?: ReactNode }): ReactElement {
  const { title, detail, icon, titleColor, iconColor = titleColor ?? 'muted', children } = props;
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderColor: colors.line }]}>
      {icon && <Icon icon={icon} color={iconColor} />}
      <View style={styles.words}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MAIN_ACTION_HEIGHT,
    paddingVertical: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
