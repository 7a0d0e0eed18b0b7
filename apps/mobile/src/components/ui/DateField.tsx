import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { toCalendarDate, toLocalDate } from '../../contexts/language/localDates';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useInputBox } from '../../hooks/useInputBox';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import type { DateFieldProps } from '../../types/ui';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function DateField(props: DateFieldProps): ReactElement {
  const { label, value, onChange, min, max, startAt, hint, error } = props;
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { locale } = useLanguage();
  const format = useFormat();
  const today = useToday();
  const box = useInputBox(error !== undefined);
  const [showsWheels, setShowsWheels] = useState(false);

  const shown = value || (startAt ?? min ?? today);
  const text = value ? format.calendarDate(value) : t('common.chooseDate');
  const picker = {
    mode: 'date' as const,
    value: toLocalDate(shown),
    minimumDate: min ? toLocalDate(min) : undefined,
    maximumDate: max ? toLocalDate(max) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(toCalendarDate(date)),
  };

  // As a component, Android's dialog would open anew at each render.
  const openDialog = (): void =>
    DateTimePickerAndroid.open({
      ...picker,
      startOnYearSelection: !value && startAt !== undefined,
    });

  const toggleWheels = (): void => {
    Keyboard.dismiss();
    // Wheels report only a change, so the day that they open on could not be picked otherwise.
    if (!value) onChange(shown);
    setShowsWheels(!showsWheels);
  };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        accessibilityHint={error ?? hint}
        onPress={Platform.OS === 'android' ? openDialog : toggleWheels}
        style={[styles.field, box]}
      >
        <Text color={value ? 'text' : 'muted'}>{text}</Text>
        <Icon icon={faCalendarDays} color="muted" />
      </Touchable>
      {showsWheels && (
        <DateTimePicker {...picker} display="spinner" locale={locale} themeVariant={scheme} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
