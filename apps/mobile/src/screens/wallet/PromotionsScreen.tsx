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
import { Refusal } from '../../components/ui/Refusal';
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
  const [isTyped, setIsTyped] = useState(false);
  const ownCode = promotions.data?.referral.code;

  async function share(): Promise<void> {
    const result = await shareText(t('wallet.offers.invitation', { code: ownCode })).catch(
      () => 'failed',
    );
    if (result === 'copied') toast.confirm(t('wallet.offers.copied'));
    if (result === 'failed') toast.fail(t('wallet.offers.cannotShare'));
  }

  function redeem(): void {
    if (!normaliseCode(code) || redemption.isPending) return;
    setIsTyped(true);
    redemption.mutate(code, { onSuccess: () => setCode('') });
  }

  function redeemOffer(offerCode: string): void {
    setIsTyped(false);
    redemption.mutate(offerCode);
  }

  function type(text: string): void {
    redemption.reset();
    setCode(text);
  }

  // An offer may be tapped far below the field, so what came of it is said where it always shows.
  const footer = ownCode && (
    <>
      {!isTyped && <Refusal error={redemption.error} />}
      {redemption.data && (
        <Notice
          tone="good"
          message={t('wallet.offers.redeemed', {
            amount: money(redemption.data.creditCents, redemption.data.currency),
          })}
        />
      )}
      <Button icon={faShareNodes} label={t('wallet.offers.share')} onPress={() => void share()} />
    </>
  );

  return (
    <Screen title={t('wallet.offers.title')} onBack={() => navigation.goBack()} footer={footer}>
      <QueryView query={promotions}>
        {({ referral, offers }) => (
          <>
            <ReferralPanel referral={referral} />
            <View style={styles.redemption}>
              <Field
                label={t('wallet.offers.code')}
                value={code}
                onChangeText={type}
                error={isTyped ? redemption.error?.message : undefined}
                autoCapitalize="characters"
                autoCorrect={false}
                maxLength={60}
                returnKeyType="done"
                onSubmitEditing={redeem}
              />
              <Button
                variant="secondary"
                label={t('wallet.offers.redeem')}
                busy={redemption.isPending && isTyped}
                disabled={!normaliseCode(code)}
                disabledReason={hasConnection ? undefined : t('common.needsConnection')}
                onPress={redeem}
              />
            </View>
            <Section title={t('wallet.offers.current')}>
              <Text color="muted">
                {t(offers.length === 0 ? 'wallet.offers.none' : 'wallet.offers.tap')}
              </Text>
              {offers.map((offer) => (
                <ListRow
                  key={offer.id}
                  icon={faTag}
                  title={offer.title}
                  detail={t('wallet.offers.until', { code: offer.code, date: date(offer.validTo) })}
                  value={`+${money(offer.creditCents, offer.currency)}`}
                  valueColor="good"
                  disabled={!hasConnection || redemption.isPending}
                  onPress={() => redeemOffer(offer.code)}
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
