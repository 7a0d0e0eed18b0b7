import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fonts, space, typeScale } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useInputBox } from '../../hooks/useInputBox';
import { useTheme } from '../../hooks/useTheme';
import type { DateFieldProps } from '../../types/ui';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';

/** With no upper bound, a browser lets the year run to six digits. */
const LAST_DATE = '9999-12-31';

/** A browser writes dates its own way, so at rest the field shows the date in the app's language. */
export function DateField({
  label,
  value,
  onChange,
  min,
  max = LAST_DATE,
  hint,
  error,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { calendarDate } = useFormat();
  const { colors, scheme } = useTheme();
  const box = useInputBox(error !== undefined);
  const noteId = useId();
  const [isEditing, setEditing] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <View>
        <input
          type="date"
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={(error ?? hint) && noteId}
          value={value}
          min={min}
          max={max}
          onFocus={() => setEditing(true)}
          onBlur={() => setEditing(false)}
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
        {!isEditing && (
          <View aria-hidden style={[styles.cover, { backgroundColor: colors.surface }]}>
            <Text color={value ? 'text' : 'muted'} numberOfLines={1}>
              {value ? calendarDate(value) : t('common.chooseDate')}
            </Text>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // It leaves the browser's calendar button clear.
  cover: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: space.md,
    right: space.xxl + space.xs,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
