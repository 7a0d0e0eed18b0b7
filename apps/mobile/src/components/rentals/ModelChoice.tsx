import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type { RentalPoint } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BookingValues } from '../../hooks/forms/bookingSchema';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Tile, Tiles } from '../ui/Tile';
import { VehicleDrawing } from '../ui/VehicleDrawing';

const TILE_MIN_WIDTH = 136;

interface ModelChoiceProps {
  point: RentalPoint;
  control: Control<BookingValues>;
}

export function ModelChoice({ point, control }: ModelChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { fontScale } = useWindowDimensions();
  const { field } = useController({ control, name: 'model' });
  return (
    <Tiles role="radiogroup" aria-label={t('rentals.model')}>
      {point.offers.map(({ model, dayCents, monthCents, categories, availableToday }) => (
        <Tile
          key={model}
          minWidth={TILE_MIN_WIDTH * fontScale}
          selected={field.value === model}
          onPress={() => field.onChange(model)}
        >
          <View style={styles.top}>
            <VehicleDrawing
              type={categories.includes('AM') ? 'scooter' : 'motorcycle'}
              width={84}
            />
            {field.value === model && <Icon icon={faCircleCheck} color="brand" />}
          </View>
          <View>
            <Text variant="heading">{model}</Text>
            <Text variant="strong" color="brand">
              {t('rentals.perDay', { day: money(dayCents, point.currency) })}
            </Text>
            <Text variant="caption" color="muted">
              {[
                t('rentals.perMonth', { month: money(monthCents, point.currency) }),
                t('rentals.needs', { categories: categories.join(', ') }),
                t('rentals.stock', { available: availableToday }),
              ].join('\n')}
            </Text>
          </View>
        </Tile>
      ))}
    </Tiles>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', justifyContent: 'space-between' },
});
