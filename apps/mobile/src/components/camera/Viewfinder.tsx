import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

export type Frame = 'card' | 'vehicle';

/** A licence is an ID-1 card, 85.6 by 54 mm. */
const CARD_RATIO = 85.6 / 54;

interface ViewfinderProps {
  frame: Frame;
  hint: string;
  /** The camera's picture. */
  children: ReactNode;
}

export function Viewfinder({ frame, hint, children }: ViewfinderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.panel }]}>
      <View aria-hidden style={styles.picture}>
        {children}
        <View style={frame === 'card' ? styles.card : styles.vehicle}>
          {Object.entries(corners).map(([name, corner]) => (
            <View key={name} style={[styles.corner, corner, { borderColor: colors.onPanel }]} />
          ))}
        </View>
      </View>
      <Text variant="caption" color="onPanel" align="center" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flexGrow: 1 },
  picture: {
    flexGrow: 1,
    minHeight: 128,
    padding: space.xl,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  card: { aspectRatio: CARD_RATIO },
  vehicle: { flexGrow: 1 },
  corner: { position: 'absolute', width: space.xxl, height: space.xxl },
  hint: { padding: space.md },
});

const corners = StyleSheet.create({
  topLeft: { top: 0, left: 0, borderTopWidth: 3, borderLeftWidth: 3 },
  topRight: { top: 0, right: 0, borderTopWidth: 3, borderRightWidth: 3 },
  bottomLeft: { bottom: 0, left: 0, borderBottomWidth: 3, borderLeftWidth: 3 },
  bottomRight: { bottom: 0, right: 0, borderBottomWidth: 3, borderRightWidth: 3 },
});
