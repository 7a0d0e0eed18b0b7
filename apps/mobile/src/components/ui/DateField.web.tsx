import { useId, type ReactElement } from 'react';
import { fonts, space, typeScale } from '../../contexts/theme/tokens';
import { useTheme } from '../../hooks/useTheme';
import type { DateFieldProps } from '../../types/ui';
import { FieldFrame, useInputBox } from './FieldFrame';

/** With no upper bound, a browser lets the year run to six digits. */
const LAST_DATE = '9999-12-31';

export function DateField({
  label,
  value,
  onChange,
  min,
  max = LAST_DATE,
  hint,
  error,
}: DateFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const box = useInputBox(error !== undefined);
  const noteId = useId();

  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={error !== undefined}
        aria-describedby={(error ?? hint) && noteId}
        value={value}
        min={min}
        max={max}
        onChange={({ target }) => onChange(target.value)}
        style={{
          ...box,
          boxSizing: 'border-box',
          width: '100%',
          borderStyle: 'solid',
          paddingInline: space.md,
          fontFamily: fonts.regular,
          fontSize: typeScale.body.fontSize,
          color: value ? colors.text : colors.muted,
          colorScheme: scheme,
          outlineColor: colors.brand,
        }}
      />
    </FieldFrame>
  );
}
