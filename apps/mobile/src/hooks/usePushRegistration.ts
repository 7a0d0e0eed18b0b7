import type { User } from '@scooter/core/api';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getPushToken } from '../contexts/push/getPushToken';
import { StandInsContext } from '../contexts/standIns/StandInsContext';
import { useApi } from './useApi';
import { useAppConfig } from './useAppConfig';
import { useHasConnection } from './useHasConnection';
import { useToast } from './useToast';

/** Tells the server where to push, while the rider has a switch on. It never holds up the app. */
export function usePushRegistration(rider: User | undefined): void {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const hasConnection = useHasConnection();
  const simulated = useAppConfig().data?.simulated;
  const standIns = use(StandInsContext);
  // Trip alerts start on. The phone asks once a licence is sent, as there is nothing to tell before.
  const switchesOn =
    rider && Number(rider.notificationsOn) + Number(rider.tripAlertsOn && rider.licence !== null);
  const switchesOnBefore = useRef(switchesOn);

  const register = useEffectEvent(async (justSwitchedOn: boolean) => {
    const phone =
      simulated && standIns && rider
        ? { token: standIns.pushTokenOf(rider.id) }
        : await getPushToken();
    if (phone === 'denied' && justSwitchedOn) toast.fail(t('wallet.offers.pushDenied'));
    if (phone && phone !== 'denied') await api.call('PUT /me/push-token', { body: phone });
  });

  useEffect(() => {
    const before = switchesOnBefore.current;
    switchesOnBefore.current = switchesOn;
    if (!switchesOn || !hasConnection || simulated === undefined) return;
    // A failure is tried again at the next start or reconnection.
    register(before !== undefined && switchesOn > before).catch(() => undefined);
  }, [switchesOn, hasConnection, simulated]);
}
