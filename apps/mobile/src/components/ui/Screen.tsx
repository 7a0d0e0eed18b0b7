import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import { NoConnectionStrip } from './NoConnectionStrip';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** The screen's actions. They stay under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself or fills the screen. It then gets no margins. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ footer, scroll = true, children, ...header }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerRoom = footer ? footerHeight - insets.bottom : 0;
  const bottomInset = footer ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor: colors.ground, paddingTop: insets.top }]}>
      <ScreenHeader {...header} />
      <NoConnectionStrip />
      {scroll ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          bottomOffset={footerRoom + space.xxl}
          extraKeyboardSpace={-insets.bottom}
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset + space.xl }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.footer,
            {
              backgroundColor: colors.ground,
              borderColor: colors.line,
              paddingBottom: insets.bottom + space.lg,
            },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
