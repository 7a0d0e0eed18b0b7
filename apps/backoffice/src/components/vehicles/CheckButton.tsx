import { Button, Radio, Stack, Text } from '@mantine/core';
import type { CheckProblem, FleetVehicle, VehicleCheck } from '@scooter/core/api';
import { useState, type ReactNode } from 'react';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useCloseDialog } from '../../hooks/useContexts';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { Status } from '../../types/look';
import { RowTable, type Column } from '../data/DataTable';
import { Notice } from '../data/Notice';
import { StatusTag } from '../data/StatusTag';
import { DialogButton } from '../forms/buttons';
import { Dialog, Footer } from '../forms/Dialog';
import { FormDialog } from '../forms/FormDialog';

type Step = VehicleCheck['steps'][number];
type Row = { key: number; name: string; status?: Status; words?: string | null; report: string };

const ADVICE: Record<CheckProblem, string> = {
  no_report:
    'Nothing has come from it since its box or profile was set. See that the box has power and our address, and try again in a minute.',
  contradicted:
    'Its box reports the opposite of what you saw, so no command was sent. Correct the lock’s polarity in its profile or its wiring.',
  not_turned:
    'The lock did not turn as it was told. See that the box is connected, and that its profile has the right words and polarity.',
  moving: 'It is moving, and will lock once it is parked.',
  broker_down: 'We lost our own connection to the vehicles. Try again.',
  box_changed: 'Its box or profile was changed meanwhile. Check it again.',
};

const STEP_NAMES: Record<Step['action'], string> = {
  unlock: 'Unlock',
  lock: 'Lock',
  open_top_case: 'Top case',
  horn: 'Horn',
};

const OUTCOMES: Record<Step['outcome'], Status> = {
  confirmed: { label: 'Answered', tone: 'good' },
  moving: { label: 'Moving', tone: 'warning' },
  no_answer: { label: 'Not confirmed', tone: 'danger' },
  broker_down: { label: 'Our fault', tone: 'warning' },
  unsupported: { label: 'Not in its profile', tone: 'muted' },
};

const COLUMNS: Column<Row>[] = [
  { header: 'Step', cell: ({ name }) => name },
  { header: 'Command', cell: ({ status }) => status && <StatusTag {...status} /> },
  { header: 'It replied', cell: ({ words }) => words },
  { header: 'It reported', cell: ({ report }) => report },
];

const lockText = (locked: boolean | null): string =>
  locked === null ? 'Nothing' : locked ? 'Locked' : 'Unlocked';

function rowsOf({ lockedAtStart, steps, topCaseOpen }: VehicleCheck): Row[] {
  const topCase = topCaseOpen === null ? '' : `, top case ${topCaseOpen ? 'open' : 'shut'}`;
  return [
    { key: -1, name: 'Before', report: lockText(lockedAtStart) },
    ...steps.map(({ action, outcome, words, locked }, key) => ({
      key,
      name: STEP_NAMES[action],
      status: OUTCOMES[outcome],
      words,
      report: lockText(locked) + (action === 'open_top_case' ? topCase : ''),
    })),
  ];
}

function Result({ plate, check }: { plate: string; check: VehicleCheck }): ReactNode {
  const close = useCloseDialog();
  return (
    <Dialog wide title={`Check of ${plate}`} onClose={close}>
      <Notice
        role="alert"
        tone={check.passed ? 'good' : 'danger'}
        title={check.passed ? 'Passed' : 'Failed. It stays off the map until it passes.'}
      >
        <Text size="sm">
          {check.problem
            ? ADVICE[check.problem]
            : 'That is its box’s word. Make sure that it is locked, that the horn sounded and that the top case opened, then close the case. If not, put it into maintenance.'}
        </Text>
      </Notice>
      <RowTable label="Steps" columns={COLUMNS} rows={rowsOf(check)} rowKey={({ key }) => key} />
      <Footer>
        <Button onClick={close}>Done</Button>
      </Footer>
    </Dialog>
  );
}

function CheckDialog({ vehicle: { id, plate } }: { vehicle: FleetVehicle }): ReactNode {
  const run = useApiAction('POST /ops/vehicles/:id/check', 'Check finished');
  const [check, setCheck] = useState<VehicleCheck>();
  const form = useSubmitForm({
    // Empty at first: only this answer shows a lock whose command and report are both reversed.
    initialValues: { seen: '' },
    validate: { seen: (seen) => (seen ? null : 'Try the vehicle, and say what you find') },
    onSubmit: async ({ seen }) =>
      setCheck(await run({ params: { id }, body: { seenLocked: seen === 'locked' } })),
  });

  if (check) return <Result plate={plate} check={check} />;
  return (
    <FormDialog
      form={form}
      title={`Check ${plate}`}
      effect="It will unlock, lock, open its top case and sound its horn. Someone must stand beside it."
      submitLabel="Run check"
      staysOpen
    >
      <Radio.Group label="At the vehicle itself, is it locked now?" {...form.getInputProps('seen')}>
        <Stack gap="sm" my="xs">
          <Radio value="locked" label="Locked: it cannot be ridden" data-autofocus />
          <Radio value="unlocked" label="Unlocked: it can be ridden" />
        </Stack>
      </Radio.Group>
    </FormDialog>
  );
}

export function CheckButton({ vehicle }: { vehicle: FleetVehicle }): ReactNode {
  const { retiredAt, state, offMapReasons } = vehicle;
  if (retiredAt) return null;
  return (
    <DialogButton
      label="Check"
      primary={offMapReasons.includes('needs_check')}
      disabled={state === 'reserved' || state === 'in_trip'}
    >
      <CheckDialog vehicle={vehicle} />
    </DialogButton>
  );
}
