import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Between its children. Rows need none. */
  gap?: number;
  children: ReactNode;
}

export function Section({ title, gap, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <View style={{ gap, marginTop: gap && space.xs }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm, gap: space.xs } });
