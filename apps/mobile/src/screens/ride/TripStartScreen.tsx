import { faPowerOff } from '@fortawesome/free-solid-svg-icons/faPowerOff';
import type { Trip } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReportFaultButton } from '../../components/fault/ReportFaultButton';
import { Checklist } from '../../components/ride/Checklist';
import { PriceChange } from '../../components/ride/PriceChange';
import { RideFailure } from '../../components/ride/RideFailure';
import { RidePage } from '../../components/ride/RidePage';
import { TopCaseButton } from '../../components/ride/TopCaseButton';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Panel } from '../../components/ui/Panel';
import { Readout } from '../../components/ui/Readout';
import { Text } from '../../components/ui/Text';
import { VehicleDrawing } from '../../components/ui/VehicleDrawing';
import { Battery } from '../../components/vehicle/Battery';
import { Price } from '../../components/vehicle/Price';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useCancelTrip, useTopCase, useVehicleCommand } from '../../hooks/useTripActions';

function StartNote({ lapsesAt }: { lapsesAt: string }): ReactElement {
  const { t } = useTranslation();
  const time = useFormat().clock(useSecondsUntil(lapsesAt));
  return (
    <Text variant="caption" color="muted" align="center">
      {t('ride.start.note', { time })}
    </Text>
  );
}

interface TripStartScreenProps {
  trip: Trip;
  onReportFault: () => void;
}

export function TripStartScreen({ trip, onReportFault }: TripStartScreenProps): ReactElement {
  const { t } = useTranslation();
  const hasConnection = useHasConnection();
  const command = useVehicleCommand(trip.id);
  const cancel = useCancelTrip(trip.id);
  const topCase = useTopCase(trip.id);

  const footer = (
    <>
      <RideFailure actions={[command, cancel, topCase]} />
      {hasConnection && trip.lapsesAt && <StartNote lapsesAt={trip.lapsesAt} />}
      <Button
        label={command.isPending ? t('ride.waitingForVehicle') : t('ride.start.action')}
        icon={faPowerOff}
        busy={command.isPending}
        disabled={cancel.isPending}
        disabledReason={hasConnection ? undefined : t('ride.noConnection.start')}
        onPress={() => command.mutate('start')}
      />
      <Button
        variant="quiet"
        label={t('ride.start.cancel')}
        busy={cancel.isPending}
        disabled={!hasConnection || command.isPending}
        onPress={() => cancel.mutate()}
      />
    </>
  );

  return (
    <RidePage title={t('ride.start.title')} footer={footer}>
      {trip.reservedTariff && <PriceChange from={trip.reservedTariff} currency={trip.currency} />}
      <Panel style={styles.panel}>
        <Price tariff={trip.tariff} currency={trip.currency} />
        <View style={styles.vehicle}>
          <View style={styles.plate}>
            <Readout label={t(`common.${trip.vehicleType}`)} value={trip.plate} />
            {trip.vehicle && <Battery pct={trip.vehicle.batteryPct} />}
          </View>
          <VehicleDrawing type={trip.vehicleType} width={104} />
        </View>
      </Panel>
      <ButtonRow>
        {trip.vehicleType === 'scooter' && <TopCaseButton topCase={topCase} />}
        <ReportFaultButton disabled={command.isPending} onPress={onReportFault} />
      </ButtonRow>
      <Checklist type={trip.vehicleType} />
    </RidePage>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingVertical: space.md },
  // The rider must match the whole plate, so a long or enlarged one sends the drawing below it.
  vehicle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  plate: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
