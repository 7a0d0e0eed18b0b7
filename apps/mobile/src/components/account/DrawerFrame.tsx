import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM, space, TOUCH_TARGET } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';

const MAX_WIDTH = 330;
const SLIDE_MS = 200;

interface DrawerFrameProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that slides in from the left, over the dimmed screen. */
export function DrawerFrame({ title, onClose, children }: DrawerFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - TOUCH_TARGET);
  const offset = useSharedValue(-width);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_MS })), [offset]);

  const drawer = (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.scrim}>
      <Animated.View
        style={[
          styles.sheet,
          { width, backgroundColor: colors.ground, borderColor: colors.line },
          slide,
        ]}
      >
        <ScrollView
          contentContainerStyle={[
            styles.content,
            { paddingTop: insets.top + space.sm, paddingBottom: insets.bottom + space.lg },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
    </View>
  );

  if (Platform.OS !== 'web') return drawer;
  // In a browser only a Modal keeps the keyboard's focus inside, and closes on Escape.
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {drawer}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, flexDirection: 'row', backgroundColor: SCRIM },
  sheet: { borderRightWidth: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.lg, gap: space.sm },
  outside: { flex: 1 },
});
