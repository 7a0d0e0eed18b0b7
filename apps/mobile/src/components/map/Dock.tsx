import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../contexts/theme/tokens';
import { Plate } from '../ui/Plate';

interface DockProps {
  children: ReactNode;
  /** Stays in reach when large text makes the rest scroll. */
  action: ReactNode;
}

/** The controls at the bottom of a map. */
export function Dock({ children, action }: DockProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  return (
    <Plate outline="line" style={[styles.dock, { paddingBottom: safeArea.bottom + 2 * space.lg }]}>
      {Boolean(children) && (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {action}
    </Plate>
  );
}

const styles = StyleSheet.create({
  // Its side and bottom edges lie just off the screen.
  dock: {
    flexShrink: 1,
    marginHorizontal: -1,
    marginBottom: -space.lg,
    padding: space.lg,
    gap: space.md,
  },
  content: { gap: space.md },
});
