import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../contexts/theme/ThemeContext';
import { typeScale } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';

export type TextVariant = keyof typeof typeScale;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Large figures are legible already, and doubling them would push them off the screen. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = { display: 1.1, title: 1.4 };

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[typeScale[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
