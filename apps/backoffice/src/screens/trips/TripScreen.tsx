import { isLiveTrip } from '@scooter/core';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/data/Loaded';
import { StatusTag } from '../../components/data/StatusTag';
import { TRIP_STATUSES } from '../../components/format/labels';
import { Page } from '../../components/layout/Page';
import { ParentLink } from '../../components/navigation/links';
import { paths } from '../../components/navigation/paths';
import { TripActions } from '../../components/trips/TripActions';
import { TripEvidence } from '../../components/trips/TripEvidence';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useRecordId } from '../../hooks/useRecordId';

const LIVE_POLL_MS = 5000;

export default function TripScreen(): ReactNode {
  const query = useApiQuery(
    'GET /ops/trips/:id',
    { params: { id: useRecordId() } },
    { refetchInterval: ({ state: { data } }) => data && isLiveTrip(data.state) && LIVE_POLL_MS },
  );
  const trip = query.data;
  return (
    <Page
      title={trip ? `Trip on ${trip.plate}` : 'Trip'}
      parent={<ParentLink to={paths.trips}>Trips</ParentLink>}
      status={trip && <StatusTag {...TRIP_STATUSES[trip.state]} />}
      actions={trip && <TripActions trip={trip} />}
    >
      <Loaded query={query}>{(loaded) => <TripEvidence trip={loaded} />}</Loaded>
    </Page>
  );
}
