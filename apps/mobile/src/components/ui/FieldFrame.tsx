import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { SupportLinked } from './SupportLinked';
import { Text } from './Text';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** The id of the hint or error, for the input to point at. */
  noteId?: string;
  children: ReactNode;
}

/** A label above an input, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  noteId,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      {label !== undefined && <Text variant="strong">{label}</Text>}
      {children}
      {error !== undefined && (
        <Text id={noteId} role="alert" aria-live="polite" variant="caption" color="danger">
          <SupportLinked text={error} />
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text id={noteId} variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.xs } });
