import { Text } from '@mantine/core';
import type { AlertKind } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { Notice } from '../../components/data/Notice';
import { formatInstant } from '../../components/format/dates';
import { FilterSelect } from '../../components/forms/filters';
import { Queue } from '../../components/queue/Queue';
import { VehicleCase } from '../../components/queue/VehicleCase';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useApiList } from '../../hooks/api/useApiList';
import { useChoiceFilter } from '../../hooks/useFilter';

const KINDS: Record<AlertKind, { label: string; advice: string }> = {
  no_lock: {
    label: 'No lock',
    advice:
      'The rider was released and the vehicle may be open. Lock it from here, or send someone.',
  },
  no_unlock: {
    label: 'No unlock',
    advice: 'It did not answer a rider twice. Have it checked before it is ridden again.',
  },
  missing_photo: {
    label: 'Missing photo',
    advice: 'No parking photo arrived within a day. Check where it was left.',
  },
  abandoned_trip: {
    label: 'Abandoned trip',
    advice:
      'The trip was ended for the rider. Check that the vehicle is locked and parked legally.',
  },
  low_battery: {
    label: 'Low battery',
    advice: 'Riders cannot see it until its battery is charged or swapped.',
  },
  silent_vehicle: {
    label: 'Silent vehicle',
    advice: 'It has stopped reporting. The map shows where it was last heard.',
  },
};

export default function AlertsScreen(): ReactNode {
  const [kind, setKind] = useChoiceFilter('kind', KINDS);
  const resolve = useApiAction('POST /ops/alerts/:id/resolve', 'Alert closed');
  return (
    <Queue
      title="Alerts"
      list={useApiList('GET /ops/alerts', { query: { kind } }, { isQueue: true })}
      filter={
        <FilterSelect
          label="Kind"
          all="Every kind"
          choices={KINDS}
          value={kind}
          onChange={setKind}
        />
      }
      empty={{
        title: 'No alert is open',
        hint: 'Locks that fail, missing photos, low batteries and silent vehicles appear here.',
      }}
      describe={(alert) => ({
        title: `${KINDS[alert.kind].label}, ${alert.plate}`,
        detail: formatInstant(alert.createdAt),
      })}
    >
      {(alert) => (
        <VehicleCase
          subject={alert}
          closeLabel="Close alert"
          onClose={() => resolve({ params: { id: alert.id } })}
        >
          <Notice tone="warning" title={KINDS[alert.kind].label}>
            <Text>{KINDS[alert.kind].advice}</Text>
          </Notice>
        </VehicleCase>
      )}
    </Queue>
  );
}
