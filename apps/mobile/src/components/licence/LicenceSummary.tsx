import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faHourglassEnd } from '@fortawesome/free-solid-svg-icons/faHourglassEnd';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import type { Licence } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { LicenceState } from '../../hooks/useLicenceState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Readout } from '../ui/Readout';
import { Text } from '../ui/Text';
import { LICENCE_TONES } from './licenceTones';

const ICONS = {
  pending: faHourglassHalf,
  approved: faCircleCheck,
  expiring: faHourglassHalf,
  rejected: faCircleXmark,
  expired: faHourglassEnd,
};

interface LicenceSummaryProps {
  licence: Licence;
  state: LicenceState;
  /** True also while an earlier licence stands in for this one. */
  canRide: boolean;
}

export function LicenceSummary({ licence, state, canRide }: LicenceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, rejectReason } = licence;
  const tone = LICENCE_TONES[state];
  const expiry = format.calendarDate(licence.expiry);

  return (
    <>
      <Panel aria-live="polite">
        <View style={styles.status}>
          <Readout
            label={t('licence.status')}
            value={t(`licence.${state}.name`)}
            size="title"
            color={tone}
            style={styles.readout}
          />
          <Icon icon={ICONS[state]} color={tone} size={44} />
        </View>
        <Text>
          {canRide && status !== 'approved'
            ? t('licence.earlierStillValid')
            : t(`licence.${state}.next`, { date: expiry })}
        </Text>
      </Panel>
      {rejectReason !== null && <Notice title={t('licence.reason')} message={rejectReason} />}
      <View>
        <ListRow title={t('licence.number')} value={licence.number} />
        <ListRow title={t('licence.expiry')} value={expiry} />
        <ListRow title={t('licence.categories')} value={licence.categories.join(', ')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center' },
  readout: { flex: 1 },
});
