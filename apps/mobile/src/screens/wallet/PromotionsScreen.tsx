import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { normaliseCode } from '@scooter/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { ReferralPanel } from '../../components/wallet/ReferralPanel';
import { shareText } from '../../contexts/files/shareText';
import { space } from '../../contexts/theme/tokens';
import { useCity } from '../../hooks/useCity';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { usePromotions, useRedeem } from '../../hooks/usePromotions';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/navigation';

export function PromotionsScreen({ navigation }: ScreenProps<'Promotions'>): ReactElement {
  const { t } = useTranslation();
  const { money, date } = useFormat();
  const toast = useToast();
  const hasConnection = useHasConnection();
  const promotions = usePromotions(useCity().city?.currency);
  const redemption = useRedeem();
  const [code, setCode] = useState('');
  const ownCode = promotions.data?.referral.code;

  async function share(): Promise<void> {
    const result = await shareText(t('wallet.offers.invitation', { code: ownCode })).catch(
      () => 'failed',
    );
    if (result === 'copied') toast.confirm(t('wallet.offers.copied'));
    if (result === 'failed') toast.fail(t('wallet.offers.cannotShare'));
  }

  function redeem(): void {
    if (normaliseCode(code) && !redemption.isPending)
      redemption.mutate(code, { onSuccess: () => setCode('') });
  }

  function type(text: string): void {
    redemption.reset();
    setCode(text);
  }

  return (
    <Screen
      title={t('wallet.offers.title')}
      onBack={() => navigation.goBack()}
      footer={
        ownCode && (
          <Button
            icon={faShareNodes}
            label={t('wallet.offers.share')}
            onPress={() => void share()}
          />
        )
      }
    >
      <QueryView query={promotions}>
        {({ referral, offers }) => (
          <>
            <ReferralPanel referral={referral} />
            <View style={styles.redemption}>
              <Field
                label={t('wallet.offers.code')}
                value={code}
                onChangeText={type}
                error={redemption.error?.message}
                autoCapitalize="characters"
                autoCorrect={false}
                maxLength={60}
                returnKeyType="done"
                onSubmitEditing={redeem}
              />
              <Button
                variant="secondary"
                label={t('wallet.offers.redeem')}
                busy={redemption.isPending}
                disabled={!normaliseCode(code)}
                disabledReason={hasConnection ? undefined : t('common.needsConnection')}
                onPress={redeem}
              />
              {redemption.data && (
                <Notice
                  tone="good"
                  message={t('wallet.offers.redeemed', {
                    amount: money(redemption.data.creditCents, redemption.data.currency),
                  })}
                />
              )}
            </View>
            <Section title={t('wallet.offers.current')}>
              {offers.length === 0 && <Text color="muted">{t('wallet.offers.none')}</Text>}
              {offers.map((offer) => (
                <ListRow
                  key={offer.id}
                  icon={faTag}
                  title={offer.title}
                  detail={t('wallet.offers.until', { code: offer.code, date: date(offer.validTo) })}
                  value={`+${money(offer.creditCents, offer.currency)}`}
                  valueColor="good"
                  onPress={() => type(offer.code)}
                />
              ))}
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ redemption: { marginTop: space.sm, gap: space.sm } });
