import { distanceM, FAR_TO_RESERVE_M, RESERVATION_MINUTES } from '@scooter/core';
import type { City, LatLng, Vehicle } from '@scooter/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GreyedThemeProvider } from '../../contexts/theme/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useRefusal } from '../../hooks/useRefusal';
import { useReserve } from '../../hooks/useReservation';
import type { RidingBlock } from '../../hooks/useRidingBlock';
import { useWallet } from '../../hooks/useWallet';
import { BlockFix } from '../account/BlockFix';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { VehicleDetails } from './VehicleDetails';

interface VehicleOfferProps {
  vehicle: Vehicle;
  city: City;
  position: LatLng | null;
  block: RidingBlock | undefined;
  /** It has left the map since it was picked. */
  isTaken: boolean;
  onReserved: () => void;
  onFindAnother: () => void;
}

/** The vehicle sheet's content: what it is, what it costs, and Reserve. */
export function VehicleOffer(props: VehicleOfferProps): ReactElement {
  const { vehicle, city, position, block } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const hasConnection = useHasConnection();
  const { data: wallet } = useWallet(city.currency);
  const reserve = useReserve();
  // The rider's own reservation takes the pin away too.
  const isTaken = props.isTaken && !reserve.isPending && !reserve.isSuccess;
  const takenReason = isTaken ? t('map.block.taken') : undefined;
  const reason = hasConnection ? (block?.reason ?? takenReason) : t('map.block.noConnection');

  // A block says the same as the refusal that it brings.
  const refusal = useRefusal(reserve.error, block?.kind);

  const awayM = position ? distanceM(position, vehicle) : 0;
  const [isAsking, setAsking] = useState(false);

  function send(): void {
    setAsking(false);
    reserve.mutate(vehicle.id, { onSuccess: props.onReserved });
  }

  return (
    <>
      <GreyedThemeProvider isGreyed={!hasConnection}>
        <VehicleDetails {...{ vehicle, city, position, wallet }} />
      </GreyedThemeProvider>
      {refusal && !reason && <Notice message={refusal.message} />}
      {!reason && (
        <Text variant="caption" color="muted" align="center">
          {t('map.reserveNote', { minutes: RESERVATION_MINUTES })}
        </Text>
      )}
      <Button
        label={t('map.reserve')}
        busy={reserve.isPending}
        disabledReason={reason}
        onPress={awayM > FAR_TO_RESERVE_M ? () => setAsking(true) : send}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('map.farTitle', { distance: format.distance(awayM) })}
        message={t('map.far', { minutes: RESERVATION_MINUTES })}
        confirmLabel={t('map.reserveAnyway')}
        disabledReason={reason}
        onConfirm={send}
        onCancel={() => setAsking(false)}
      />
      {block && (
        <BlockFix block={block}>{(action) => <Button variant="secondary" {...action} />}</BlockFix>
      )}
      {!block && isTaken && (
        <Button variant="secondary" label={t('map.fix.taken')} onPress={props.onFindAnother} />
      )}
    </>
  );
}
