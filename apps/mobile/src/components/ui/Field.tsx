import { useId, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fonts, space, typeScale } from '../../contexts/theme/tokens';
import { useInputBox } from '../../hooks/useInputBox';
import { useTheme } from '../../hooks/useTheme';
import { FieldFrame } from './FieldFrame';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, style, ...input }: FieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const box = useInputBox(error !== undefined);
  const noteId = useId();
  const note = error ?? hint;

  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        aria-describedby={note && noteId}
        accessibilityHint={note}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        style={[
          styles.input,
          box,
          { color: colors.text, outlineColor: colors.brand },
          input.multiline && styles.multiline,
          style,
        ]}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
