import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

export function CardDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.centre}>
      <Svg width={240} height={140} viewBox="0 0 240 140">
        <G fill="none" strokeWidth={3} strokeLinejoin="round" strokeLinecap="round">
          <Path d="M76 18H226V108L212 122H62V32Z" stroke={colors.brand} />
          <Path
            d="M80 48H108V70H80Z M80 59H108 M94 48V70 M80 98H102 M114 98H136 M148 98H170 M192 50Q198 59 192 68 M202 44Q212 59 202 74"
            stroke={colors.text}
          />
          <Path d="M14 54H50 M6 70H42 M22 86H44" stroke={colors.muted} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center' } });
