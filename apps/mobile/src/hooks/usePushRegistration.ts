import type { User } from '@scooter/core/api';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getPushToken } from '../contexts/push/getPushToken';
import { StandInsContext } from '../contexts/standIns/StandInsContext';
import { useApi } from './useApi';
import { useAppConfig } from './useAppConfig';
import { useHasConnection } from './useHasConnection';
import { useToast } from './useToast';

/** Tells the server where to push, while the rider has notifications on. It never holds up the app. */
export function usePushRegistration(rider: User | undefined): void {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const hasConnection = useHasConnection();
  const simulated = useAppConfig().data?.simulated;
  const standIns = use(StandInsContext);
  const isOn = rider?.notificationsOn;
  const wasSwitchedOff = useRef(false);

  const register = useEffectEvent(async () => {
    const justSwitchedOn = wasSwitchedOff.current;
    wasSwitchedOff.current = false;
    const phone =
      simulated && standIns && rider
        ? { token: standIns.pushTokenOf(rider.id) }
        : await getPushToken();
    if (phone === 'denied' && justSwitchedOn) toast.fail(t('wallet.offers.pushDenied'));
    if (phone && phone !== 'denied') await api.call('PUT /me/push-token', { body: phone });
  });

  useEffect(() => {
    if (isOn === false) wasSwitchedOff.current = true;
    // A failure is tried again at the next start or reconnection.
    if (isOn && hasConnection && simulated !== undefined) register().catch(() => undefined);
  }, [isOn, hasConnection, simulated]);
}
