import { BRAND_NAME } from '@scooter/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { space } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui/Text';
import { BOLT } from './bolt';

export function Wordmark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.wordmark}>
      <View aria-hidden>
        <Svg width={28} height={28} viewBox={`0 0 ${BOLT.size} ${BOLT.size}`}>
          <Path d={BOLT.path} fill={colors.brand} />
        </Svg>
      </View>
      <Text variant="title">{BRAND_NAME}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
