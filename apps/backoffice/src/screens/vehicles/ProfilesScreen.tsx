import type { BoxProfileView } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../components/data/DataTable';
import { formatNumber } from '../../components/format/numbers';
import { DialogButton } from '../../components/forms/buttons';
import { ListPage } from '../../components/layout/ListPage';
import { ProfileDialog } from '../../components/vehicles/ProfileDialog';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useApiList } from '../../hooks/api/useApiList';

function Correct({ profile }: { profile: BoxProfileView }): ReactNode {
  const save = useApiAction('PUT /ops/profiles/:name', 'Profile corrected');
  const params = { name: profile.name };
  return (
    <DialogButton label="Correct" compact>
      <ProfileDialog profile={profile} onSubmit={(body) => save({ params, body })} />
    </DialogButton>
  );
}

const columns: Column<BoxProfileView & { id: string }>[] = [
  { header: 'Profile', cell: ({ name }) => <b>{name}</b> },
  { header: 'Unlock', cell: ({ data }) => data.commands.unlock },
  { header: 'Lock', cell: ({ data }) => data.commands.lock },
  { header: 'Locked when', cell: ({ data: { lock } }) => `Id ${lock.id} is ${lock.lockedValue}` },
  { header: 'Vehicles', kind: 'figure', cell: ({ vehicleCount }) => formatNumber(vehicleCount) },
  { header: 'Actions', kind: 'actions', cell: (profile) => <Correct profile={profile} /> },
];

export default function ProfilesScreen(): ReactNode {
  const profiles = useApiList('GET /ops/profiles');
  const data = profiles.data?.map((profile) => ({ ...profile, id: profile.name }));
  return (
    <ListPage
      title="Box profiles"
      summary="How a Teltonika box commands and reads each kind of vehicle"
    >
      <DataTable
        label="Box profiles"
        list={{ ...profiles, data }}
        columns={columns}
        empty={{ title: 'No profiles', hint: 'Reload the page.' }}
      />
    </ListPage>
  );
}
