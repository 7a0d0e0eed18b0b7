import { addDays, type StayProblem } from '@scooter/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import type { BookingValues } from '../../hooks/forms/bookingSchema';
import { DateField } from '../ui/DateField';

/** iOS opens its wheels under the field, and they need the screen's whole width. */
const FIELD_MIN_WIDTH = Platform.OS === 'ios' ? 320 : 160;

interface DateRangeFieldsProps {
  control: Control<BookingValues>;
  today: string;
  /** Shown as the rider picks, since the quote waits on it. */
  problem: StayProblem | null | undefined;
}

export function DateRangeFields({ control, today, problem }: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });
  const column = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: FIELD_MIN_WIDTH * useWindowDimensions().fontScale,
  };
  const message = problem ? t(`rentals.problem.${problem}`) : undefined;
  const isStartWrong = problem === 'start_in_past';

  function moveStart(date: string): void {
    start.field.onChange(date);
    if (date >= end.field.value && date >= today) end.field.onChange(addDays(date, 1));
  }

  return (
    <View style={styles.fields}>
      <View style={column}>
        <DateField
          label={t('rentals.startDate')}
          value={start.field.value}
          onChange={moveStart}
          min={today}
          error={isStartWrong ? message : start.fieldState.error?.message}
        />
      </View>
      <View style={column}>
        <DateField
          label={t('rentals.endDate')}
          value={end.field.value}
          onChange={end.field.onChange}
          min={start.field.value || today}
          error={(isStartWrong ? undefined : message) ?? end.fieldState.error?.message}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.lg },
});
