import { faCreditCard } from '@fortawesome/free-solid-svg-icons/faCreditCard';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type { PaymentMethod } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ChoiceRow } from '../ui/ChoiceRow';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { cardName } from './cardName';

interface CardListProps {
  cards: PaymentMethod[];
  disabled: boolean;
  onMakeDefault: (card: PaymentMethod) => void;
  onRemove: (card: PaymentMethod) => void;
  onAdd: () => void;
}

export function CardList({
  cards,
  disabled,
  onMakeDefault,
  onRemove,
  onAdd,
}: CardListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Section title={t('wallet.cards.title')}>
      <View role="radiogroup" aria-label={t('wallet.cards.default')}>
        {cards.map((card) => {
          const expiry = t('wallet.cards.expires', {
            date: `${String(card.expMonth).padStart(2, '0')}/${card.expYear}`,
          });
          return (
            <View key={card.id} style={styles.row}>
              <View style={styles.choice}>
                <ChoiceRow
                  icon={faCreditCard}
                  title={cardName(card)}
                  detail={card.isDefault ? `${t('wallet.cards.default')} · ${expiry}` : expiry}
                  selected={card.isDefault}
                  disabled={disabled}
                  onPress={() => onMakeDefault(card)}
                />
              </View>
              <View style={[styles.bin, { borderColor: colors.line }]}>
                <IconButton
                  icon={faTrashCan}
                  color="muted"
                  label={t('wallet.cards.remove', { card: cardName(card) })}
                  disabled={disabled}
                  onPress={() => onRemove(card)}
                />
              </View>
            </View>
          );
        })}
      </View>
      <ListRow
        icon={faPlus}
        titleColor="brand"
        title={t('wallet.cards.add')}
        disabled={disabled}
        onPress={onAdd}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  choice: { flex: 1 },
  bin: { justifyContent: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
});
