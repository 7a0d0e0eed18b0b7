import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

/** A heading that takes the focus as it appears, for content that replaces what had it. */
export function FocusedHeading({ children }: { children: ReactNode }): ReactElement {
  const heading = useRef<View>(null);

  useEffect(() => {
    if (!heading.current) return;
    if (Platform.OS !== 'web') AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    else (heading.current as unknown as HTMLElement).focus({ preventScroll: true });
  }, []);

  return (
    <View ref={heading} accessible role="heading" tabIndex={-1} style={styles.heading}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
