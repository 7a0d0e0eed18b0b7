import { Textarea, TextInput } from '@mantine/core';
import type { StaffRental } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { BodyOf, Submit } from '../../types/data';
import { riderName } from '../format/labels';
import { formatNumber, parseWhole } from '../format/numbers';
import { DialogButton } from '../forms/buttons';
import { FormDialog, type DialogText } from '../forms/FormDialog';
import { isWhole } from '../forms/rules';

interface Props {
  booking: StaffRental;
  compact?: boolean;
}

/** Hands the motorcycle over or takes it back, whichever is next. */
export function HandoverButton({ booking, compact }: Props): ReactNode {
  const { id, model, plate, status } = booking;
  const pickUp = useApiAction('POST /ops/long-rentals/:id/pick-up', 'Picked up');
  const takeBack = useApiAction('POST /ops/long-rentals/:id/return', 'Returned');
  const look = { compact, primary: !compact };
  if (status === 'confirmed') {
    return (
      <DialogButton key="pick-up" label="Pick up" {...look}>
        <InspectionDialog
          booking={booking}
          title={`Hand the ${model} to ${riderName(booking.riderName)}?`}
          effect="Check their licence first. After pick-up the booking cannot be cancelled."
          submitLabel="Confirm pick-up"
          onSubmit={(body) => pickUp({ params: { id }, body })}
        />
      </DialogButton>
    );
  }
  if (status !== 'active') return null;
  return (
    <DialogButton key="return" label="Return" {...look}>
      <InspectionDialog
        booking={booking}
        title={`Take ${plate ?? `the ${model}`} back?`}
        effect="This closes the booking."
        submitLabel="Confirm return"
        onSubmit={(body) => takeBack({ params: { id }, body })}
      />
    </DialogButton>
  );
}

interface DialogProps extends DialogText {
  booking: StaffRental;
  onSubmit: Submit<BodyOf<'POST /ops/long-rentals/:id/pick-up'>>;
}

const readMileage = (typed: string): number | undefined =>
  typed.trim() ? parseWhole(typed) : undefined;

function InspectionDialog({ booking, onSubmit, ...text }: DialogProps): ReactNode {
  const { status, pickUpMileageKm, pickUpCondition } = booking;
  const form = useSubmitForm({
    initialValues: { plate: '', mileageKm: '', condition: '' },
    validate: { mileageKm: (typed) => isWhole(readMileage(typed)) },
    onSubmit: (values) => onSubmit({ ...values, mileageKm: readMileage(values.mileageKm) }),
  });
  return (
    <FormDialog form={form} {...text}>
      {status === 'confirmed' && (
        <TextInput label="Plate" maxLength={20} data-autofocus {...form.getInputProps('plate')} />
      )}
      <TextInput
        label="Mileage (km)"
        description={pickUpMileageKm !== null && `At pick-up: ${formatNumber(pickUpMileageKm)}`}
        inputMode="numeric"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('mileageKm')}
      />
      <Textarea
        label="Condition"
        description={pickUpCondition && `At pick-up: ${pickUpCondition}`}
        rows={3}
        maxLength={1000}
        {...form.getInputProps('condition')}
      />
    </FormDialog>
  );
}
