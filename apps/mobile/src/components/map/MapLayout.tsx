import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../contexts/theme/tokens';
import { useMeasuredHeight } from '../../hooks/useMeasuredHeight';
import { useTheme } from '../../hooks/useTheme';
import type { MapInset } from '../../types/map';

interface MapLayoutProps {
  /** Draws the map, given how much of it the rest covers. */
  map: (inset: MapInset) => ReactNode;
  top: ReactNode;
  bottom: ReactNode;
}

/** A map that fills the screen, with controls floating at its top and bottom. */
export function MapLayout({ map, top, bottom }: MapLayoutProps): ReactElement {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const [topHeight, measureTop] = useMeasuredHeight();
  const [bottomHeight, measureBottom] = useMeasuredHeight();
  const inset = useMemo(
    () => ({ top: topHeight, bottom: bottomHeight }),
    [topHeight, bottomHeight],
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.ground }]}>
      {map(inset)}
      <View onLayout={measureTop} style={[styles.top, { paddingTop: safeArea.top + space.md }]}>
        {top}
      </View>
      <View onLayout={measureBottom} style={styles.bottom}>
        {bottom}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  top: { paddingHorizontal: space.lg, gap: space.sm, pointerEvents: 'box-none' },
  bottom: { flexShrink: 1, pointerEvents: 'box-none' },
});
