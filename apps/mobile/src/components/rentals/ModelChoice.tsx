import type { RentalPoint } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BookingValues } from '../../hooks/forms/bookingSchema';
import { useFormat } from '../../hooks/useFormat';
import { ChoiceRow } from '../ui/ChoiceRow';

export function ModelChoice({
  point,
  control,
}: {
  point: RentalPoint;
  control: Control<BookingValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { field } = useController({ control, name: 'model' });
  return (
    <View role="radiogroup" aria-label={t('rentals.model')}>
      {point.offers.map(({ model, dayCents, monthCents, categories, availableToday }) => (
        <ChoiceRow
          key={model}
          title={model}
          detail={[
            t('rentals.rates', {
              day: money(dayCents, point.currency),
              month: money(monthCents, point.currency),
            }),
            t('rentals.needs', { categories: categories.join(', '), available: availableToday }),
          ].join('\n')}
          selected={field.value === model}
          onPress={() => field.onChange(model)}
        />
      ))}
    </View>
  );
}
