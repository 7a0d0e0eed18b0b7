import type { Tariff } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTariffWords } from '../../hooks/useTariffWords';
import { Text } from '../ui/Text';

interface PriceProps {
  tariff: Tariff;
  currency: string;
}

export function Price({ tariff, currency }: PriceProps): ReactElement {
  const [rate, rest] = useTariffWords(tariff, currency);
  return (
    <View>
      <Text variant="title">{rate}</Text>
      <Text variant="caption" color="muted">
        {rest}
      </Text>
    </View>
  );
}
