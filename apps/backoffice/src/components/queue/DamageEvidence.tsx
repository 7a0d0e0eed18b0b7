import { Text } from '@mantine/core';
import type { ResponseOf } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { usePhoto } from '../../hooks/api/usePhoto';
import { useVehicle } from '../../hooks/api/useVehicle';
import { Notice } from '../data/Notice';
import { Photo } from '../data/Photo';
import { Plate } from '../layout/Plate';

type DamageReport = ResponseOf<'GET /ops/damage-reports'>['items'][number];

function DamagePhoto({ id }: { id: string }): ReactNode {
  const photo = usePhoto('GET /ops/damage-reports/:id/photo', { params: { id } });
  return (
    <Plate>
      <Photo photo={photo} caption="The rider’s photo" half />
    </Plate>
  );
}

export function DamageEvidence({ report }: { report: DamageReport }): ReactNode {
  const { id, part, description, tripId, hasPhoto } = report;
  const vehicle = useVehicle(report.vehicleId).data;
  return (
    <>
      <Notice tone="warning" title={`The rider reports: ${part}`}>
        <Text>{description ? `“${description}”` : 'They added no words.'}</Text>
        {!tripId && <Text size="sm">It came from a reservation, so there is no trip.</Text>}
      </Notice>
      {vehicle?.isWithdrawn && (
        <Notice tone="danger" title="The vehicle is withdrawn">
          <Text>Release it once it is safe. Closing the report does not do that.</Text>
        </Notice>
      )}
      {hasPhoto && <DamagePhoto id={id} />}
    </>
  );
}
