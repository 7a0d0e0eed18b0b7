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
import { TripRoute } from '../../components/receipt/TripRoute';
import { CalledOff } from '../../components/ride/CalledOff';
import { Outcome } from '../../components/ride/Outcome';
import { RidePage } from '../../components/ride/RidePage';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { usePhotoQueue } from '../../hooks/usePhotoQueue';
import { useTrip } from '../../hooks/useTrips';
import type { ScreenProps } from '../../types/navigation';

interface TripEndedScreenProps {
  tripId: string;
  onDone: () => void;
}

/** How a trip ended. It closes the ride's modal, and opens from the history too. */
export function TripEndedScreen({ tripId, onDone }: TripEndedScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useTrip(tripId);
  const { data: trip, refetch } = query;
  // The wallet may have settled this fare in the meantime.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (trip && !trip.startAt) {
    const { endReason } = trip;
    const vehicle = { type: trip.vehicleType, plate: trip.plate };
    if (endReason === 'fault' || endReason === 'withdrawn')
      return <CalledOff tripId={tripId} vehicle={vehicle} reason={endReason} onDone={onDone} />;
    const cause = endReason === 'no_unlock' ? 'noUnlock' : 'lapsed';
    return (
      <Outcome
        tripId={tripId}
        vehicle={vehicle}
        title={t(`ride.start.${cause}Title`)}
        message={t(`ride.start.${cause}`)}
        offersSupport={cause === 'noUnlock'}
        onDone={onDone}
      />
    );
  }
  return (
    <RidePage
      tripId={tripId}
      title={t('receipt.title')}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <QueryView query={query}>{(ended) => <ReceiptBody trip={ended} />}</QueryView>
    </RidePage>
  );
}

function ReceiptBody({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Receipt'>['navigation']>();
  const isPhotoQueued = usePhotoQueue().waitingIds.includes(trip.id);
  const { id, vehicleType } = trip;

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
      {trip.distanceKm > 0 && <TripRoute trip={trip} />}
      <Timeline trip={trip} />
      <View>
        <ListRow
          icon={faScrewdriverWrench}
          title={t('fault.damageTitle')}
          onPress={() => navigation.navigate('FaultReport', { from: 'receipt', id, vehicleType })}
        />
        {!trip.dispute && trip.waiver !== 'review' && (
          <ListRow
            icon={faScaleBalanced}
            title={t('receipt.report.dispute.title')}
            onPress={() => navigation.navigate('Dispute', { tripId: id })}
          />
        )}
      </View>
    </>
  );
}
