import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export function NoConnectionStrip(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useHasConnection()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.strip, { backgroundColor: colors.warning }]}
    >
      <Icon icon={faPlugCircleXmark} color="ground" size={16} />
      <Text variant="label" color="ground">
        {t('common.noConnectionLabel')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
  },
});
