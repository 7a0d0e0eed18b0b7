import type { RentalQuote } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { Panel } from '../ui/Panel';
import { Readout } from '../ui/Readout';
import { Text } from '../ui/Text';
import { CancellationTerms } from './CancellationTerms';

export function QuotePanel({ quote }: { quote: RentalQuote }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { priceCents, currency, months, days } = quote;
  return (
    <Panel>
      <View style={styles.figures}>
        <Readout
          size="title"
          label={t('rentals.total')}
          value={money(priceCents, currency)}
          style={styles.total}
        />
        {months > 0 && (
          <Readout size="title" align="right" label={t('rentals.months')} value={String(months)} />
        )}
        {days > 0 && (
          <Readout size="title" align="right" label={t('rentals.days')} value={String(days)} />
        )}
      </View>
      <Text variant="caption" color="muted">
        {t('rentals.cheapestMix')}
      </Text>
      <CancellationTerms terms={quote} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  total: { flexGrow: 1 },
});
