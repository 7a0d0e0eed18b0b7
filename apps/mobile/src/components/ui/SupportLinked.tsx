import { splitAtSupport } from '@scooter/core';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { fonts } from '../../contexts/theme/tokens';
import { useSupport } from '../../hooks/useSupport';
import { useTheme } from '../../hooks/useTheme';

/** The inside of a `Text`, with its words "contact support" as a link to Help. */
export function SupportLinked({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  const { onPress } = useSupport();
  const parts = splitAtSupport(text);
  if (!parts) return text;
  return (
    <>
      {parts.before}
      <NativeText role="link" onPress={onPress} style={[styles.link, { color: colors.brand }]}>
        {parts.words}
      </NativeText>
      {parts.after}
    </>
  );
}

const styles = StyleSheet.create({
  link: { fontFamily: fonts.semiBold, textDecorationLine: 'underline' },
});
