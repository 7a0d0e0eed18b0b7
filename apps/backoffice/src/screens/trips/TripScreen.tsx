import { isLiveTrip } from '@scooter/core';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/data/Loaded';
import { StatusTag } from '../../components/data/StatusTag';
import { TRIP_STATUSES } from '../../components/format/labels';
import { Page } from '../../components/layout/Page';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { paths } from '../paths';
import { useRecordId } from '../shared/address';
import { ParentLink } from '../shared/links';
import { TripActions } from './TripActions';
import { TripEvidence } from './TripEvidence';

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
