import type { Pack, PassOffer } from '@scooter/core/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import type { Product } from '../../hooks/usePayments';
import { BarGauge } from '../ui/BarGauge';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Tile, Tiles } from '../ui/Tile';

interface ShopProps {
  packs: Pack[];
  passes: PassOffer[];
  onChoose: (product: Product) => void;
}

export function Shop({ packs, passes, onChoose }: ShopProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const bonusShare = ({ bonusCents, priceCents }: Pack): number => bonusCents / priceCents;
  const bestShare = Math.max(...packs.map(bonusShare)) || 1;
  return (
    <>
      <Shelf title={t('wallet.packs.title')} note={t('wallet.packs.note')}>
        {packs.map((pack) => (
          <Tile key={pack.id} onPress={() => onChoose({ kind: 'pack', ...pack })}>
            <BarGauge fraction={bonusShare(pack) / bestShare} color="brand" />
            <Text variant="heading">{money(pack.priceCents, pack.currency)}</Text>
            <Text variant="caption" color="good">
              {t('wallet.packs.bonus', { amount: money(pack.bonusCents, pack.currency) })}
            </Text>
          </Tile>
        ))}
      </Shelf>
      <Shelf title={t('wallet.passes.title')} note={t('wallet.passes.note')}>
        {passes.map((pass) => (
          <Tile key={pass.durationHours} onPress={() => onChoose({ kind: 'pass', ...pass })}>
            <Text variant="title">{pass.durationHours} h</Text>
            <Text variant="strong" color="brand">
              {money(pass.priceCents, pass.currency)}
            </Text>
          </Tile>
        ))}
      </Shelf>
    </>
  );
}

function Shelf({
  title,
  note,
  children,
}: {
  title: string;
  note: string;
  children: ReactNode[];
}): ReactNode {
  if (children.length === 0) return null;
  return (
    <Section title={title} gap={space.md}>
      <Text color="muted">{note}</Text>
      <Tiles>{children}</Tiles>
    </Section>
  );
}
