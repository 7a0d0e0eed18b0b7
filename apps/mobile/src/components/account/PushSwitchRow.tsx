import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import type { PushSwitch } from '@scooter/core';
import type { User } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useUpdateMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { SwitchRow } from '../ui/SwitchRow';

const SWITCHES = {
  tripAlertsOn: { name: 'tripAlerts', icon: faBell },
  notificationsOn: { name: 'offers', icon: faTag },
} as const;

interface PushSwitchRowProps {
  rider: User;
  setting: PushSwitch;
}

export function PushSwitchRow({ rider, setting }: PushSwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const hasConnection = useHasConnection();
  const update = useUpdateMe();
  const { name, icon } = SWITCHES[setting];
  const wanted = update.isPending ? update.variables[setting] : undefined;

  return (
    <SwitchRow
      icon={icon}
      title={t(`account.profile.${name}`)}
      detail={t(hasConnection ? `account.profile.${name}Detail` : 'common.needsConnection')}
      value={wanted ?? rider[setting]}
      disabled={!hasConnection}
      onChange={(isOn) =>
        update.mutate({ [setting]: isOn }, { onError: ({ message }) => toast.fail(message) })
      }
    />
  );
}
