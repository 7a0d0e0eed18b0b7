import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { Trip } from '@scooter/core/api';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FareLines } from '../../components/receipt/FareLines';
import { PaymentLines } from '../../components/receipt/PaymentLines';
import { ReceiptNotices } from '../../components/receipt/ReceiptNotices';
import { ReceiptPanel } from '../../components/receipt/ReceiptPanel';
import { Timeline } from '../../components/receipt/Timeline';
import { Outcome } from '../../components/ride/Outcome';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { usePhotoQueue } from '../../hooks/usePhotoQueue';
import { useSupport } from '../../hooks/useSupport';
import { useTrip } from '../../hooks/useTrips';
import type { ScreenProps } from '../../types/navigation';

interface TripEndedScreenProps {
  tripId: string;
  onDone: () => void;
}

/** How a trip ended. It closes the ride's modal, and opens from the history too. */
export function TripEndedScreen({ tripId, onDone }: TripEndedScreenProps): ReactElement {
  const { t } = useTranslation();
  const support = useSupport();
  const query = useTrip(tripId);
  const { data: trip, refetch } = query;
  // The wallet may have settled this fare in the meantime.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (trip && !trip.startAt) {
    const cause = trip.endReason === 'no_unlock' ? 'noUnlock' : 'lapsed';
    return (
      <Outcome
        vehicle={{ type: trip.vehicleType, plate: trip.plate }}
        title={t(`ride.start.${cause}Title`)}
        message={t(`ride.start.${cause}`)}
        action={cause === 'noUnlock' ? support : undefined}
        onDone={onDone}
      />
    );
  }
  return (
    <Screen
      title={t('receipt.title')}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <QueryView query={query}>{(ended) => <ReceiptBody trip={ended} />}</QueryView>
    </Screen>
  );
}

function ReceiptBody({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Receipt'>['navigation']>();
  const isPhotoQueued = usePhotoQueue().waitingTripIds.includes(trip.id);
  const report = (kind: 'damage' | 'dispute'): void =>
    navigation.navigate('TripReport', { tripId: trip.id, kind });

  return (
    <>
      <ReceiptPanel trip={trip} />
      <ReceiptNotices
        trip={trip}
        isPhotoQueued={isPhotoQueued}
        onSettle={() => navigation.navigate('Wallet', { currency: trip.currency })}
      />
      <FareLines trip={trip} />
      <PaymentLines trip={trip} />
      <Timeline trip={trip} />
      <View>
        <ListRow
          icon={faScrewdriverWrench}
          title={t('receipt.report.damage.title')}
          onPress={() => report('damage')}
        />
        {!trip.dispute && (
          <ListRow
            icon={faScaleBalanced}
            title={t('receipt.report.dispute.title')}
            onPress={() => report('dispute')}
          />
        )}
      </View>
    </>
  );
}
