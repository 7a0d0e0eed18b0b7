import type { StaffMember } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../components/data/DataTable';
import { StatusTag } from '../../components/data/StatusTag';
import { ROLE_LABELS } from '../../components/format/labels';
import { ActionButton, DialogButton } from '../../components/forms/buttons';
import { ConfirmDialog } from '../../components/forms/ConfirmDialog';
import { ListPage } from '../../components/layout/ListPage';
import { AccessDialog } from '../../components/staff/AccessDialog';
import { StaffDialog } from '../../components/staff/StaffDialog';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useApiList } from '../../hooks/api/useApiList';
import { useWorkspace } from '../../hooks/useContexts';

function Actions({ member }: { member: StaffMember }): ReactNode {
  const params = { id: member.id };
  const change = useApiAction('PATCH /ops/staff/:id', 'Access changed');
  const isMe = useWorkspace().me.id === member.id;

  if (!member.active)
    return (
      <ActionButton
        label="Restore access"
        compact
        onRun={() => change({ params, body: { active: true } })}
      />
    );
  return (
    <>
      <DialogButton label="Edit" compact>
        <AccessDialog member={member} isMe={isMe} onSubmit={(body) => change({ params, body })} />
      </DialogButton>
      <DialogButton label="End access" compact disabled={isMe}>
        <ConfirmDialog
          title={`End access for ${member.name}?`}
          effect="They are signed out at once. What they did stays in the audit log."
          submitLabel="End access"
          destructive
          onConfirm={() => change({ params, body: { active: false } })}
        />
      </DialogButton>
    </>
  );
}

const columns: Column<StaffMember>[] = [
  { header: 'Name', cell: ({ name }) => <b>{name}</b> },
  { header: 'Email', cell: ({ email }) => email },
  { header: 'Role', cell: ({ role }) => ROLE_LABELS[role] },
  {
    header: 'On call',
    cell: ({ isOnCall, active, phone }) =>
      isOnCall && active && (phone ? `Email, and text to ${phone}` : 'Email'),
  },
  {
    header: 'Access',
    cell: ({ active }) =>
      active ? <StatusTag label="Active" tone="good" /> : <StatusTag label="Ended" tone="muted" />,
  },
  { header: 'Actions', kind: 'actions', cell: (member) => <Actions member={member} /> },
];

export default function StaffScreen(): ReactNode {
  const staff = useApiList('GET /ops/staff');
  const add = useApiAction('POST /ops/staff', 'Access given');
  const actions = (
    <DialogButton label="Add staff" primary>
      <StaffDialog onSubmit={(body) => add({ body })} />
    </DialogButton>
  );
  return (
    <ListPage title="Staff" actions={actions}>
      <DataTable
        label="Staff"
        list={staff}
        columns={columns}
        empty={{ title: 'No staff', hint: 'Add someone by their email.' }}
      />
    </ListPage>
  );
}
