import { RESERVATION_MINUTES } from '@scooter/core';
import type { Reservation } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { ArcGauge } from '../ui/ArcGauge';
import { FocusedHeading } from '../ui/FocusedHeading';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Battery } from '../vehicle/Battery';

const HOLD_SECONDS = RESERVATION_MINUTES * 60;
const HURRY_SECONDS = 120;

function Countdown({ until }: { until: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = Math.min(HOLD_SECONDS, useSecondsUntil(until));
  const clock = format.clock(seconds);
  return (
    <View accessible role="timer" aria-label={`${t('ride.reservation.timeLeft')}: ${clock}`}>
      <ArcGauge
        size={132}
        fraction={seconds / HOLD_SECONDS}
        color={seconds <= HURRY_SECONDS ? 'warning' : 'brand'}
      >
        <Text variant="title" maxFontSizeMultiplier={1}>
          {clock}
        </Text>
      </ArcGauge>
    </View>
  );
}

export function ReservationPanel({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useTranslation();
  const { vehicle, expiresAt } = reservation;
  return (
    <Panel style={styles.panel}>
      <Countdown until={expiresAt} />
      <View style={styles.vehicle}>
        <FocusedHeading>
          <Text variant="label" color="muted">
            {t('ride.reservation.title')}
          </Text>
          <Text variant="heading">{vehicle.plate}</Text>
        </FocusedHeading>
        <Battery pct={vehicle.batteryPct} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  vehicle: { flex: 1, gap: space.xs },
});
