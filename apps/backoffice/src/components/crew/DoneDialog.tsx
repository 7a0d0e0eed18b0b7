import { Checkbox, Textarea } from '@mantine/core';
import { SAFETY_PARTS } from '@scooter/core';
import type { CrewVehicle } from '@scooter/core/api';
import { useState, type ReactNode } from 'react';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { BodyOf, Submit } from '../../types/data';
import { sentence } from '../format/labels';
import { FormDialog } from '../forms/FormDialog';

interface Props {
  vehicle: CrewVehicle;
  onSubmit: Submit<BodyOf<'POST /ops/crew/vehicles/:id/done'>>;
}

const TICK = {
  size: 'md',
  styles: { label: { paddingBlock: 12 }, body: { alignItems: 'center' } },
};

export function DoneDialog({ vehicle, onSubmit }: Props): ReactNode {
  const { plate, damage, needs, isWithdrawn } = vehicle;
  // A tick that was left alone must not undo what the desk has decided meanwhile.
  const [wasInService] = useState(!isWithdrawn);
  const form = useSubmitForm({
    initialValues: {
      note: '',
      repairedIds: [] as string[],
      clearsAlarm: false,
      inService: wasInService,
    },
    onSubmit: ({ inService, ...ending }) =>
      onSubmit({ ...ending, inService: inService === wasInService ? undefined : inService }),
  });

  function setRepaired(repairedIds: string[]): void {
    const unsafe = damage.filter(({ part }) => SAFETY_PARTS.includes(part));
    form.setFieldValue('repairedIds', repairedIds);
    if (unsafe.length > 0 && isWithdrawn)
      form.setFieldValue(
        'inService',
        unsafe.every(({ id }) => repairedIds.includes(id)),
      );
  }

  return (
    <FormDialog form={form} title={`Done with ${plate}`} submitLabel="Lock and finish">
      <div>
        <Checkbox.Group value={form.values.repairedIds} onChange={setRepaired}>
          {damage.map(({ id, part }) => (
            <Checkbox key={id} value={id} label={`${sentence(part)} repaired`} {...TICK} />
          ))}
        </Checkbox.Group>
        {needs.includes('alarm') && (
          <Checkbox
            label="Found safe: clear its alarm"
            {...TICK}
            {...form.getInputProps('clearsAlarm', { type: 'checkbox' })}
          />
        )}
        <Checkbox
          label="Fit for riders"
          {...TICK}
          {...form.getInputProps('inService', { type: 'checkbox' })}
        />
      </div>
      <Textarea
        label="Note"
        description="For the vehicle’s history."
        size="md"
        maxLength={500}
        {...form.getInputProps('note')}
      />
    </FormDialog>
  );
}
