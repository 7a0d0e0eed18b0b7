import { Button, Checkbox, Text } from '@mantine/core';
import type { City } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useFleetCredentials } from '../../hooks/api/useFleetCredentials';
import { useCloseDialog } from '../../hooks/useContexts';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { Readouts } from '../data/Facts';
import { Notice } from '../data/Notice';
import { countOf, formatNumber } from '../format/numbers';
import { Dialog, Footer } from '../forms/Dialog';
import { FormDialog } from '../forms/FormDialog';

export function FleetCredentialsDialog({ city }: { city: City }): ReactNode {
  const close = useCloseDialog();
  const { issue, outcome } = useFleetCredentials(city);
  const form = useSubmitForm({ initialValues: { replaceUnused: false }, onSubmit: issue });
  const title = `MQTT credentials for ${city.name}`;

  if (!outcome) {
    return (
      <FormDialog
        form={form}
        title={title}
        effect="Each MQTT vehicle that has no password gets one, in a CSV file that is given only once. No vehicle in the street is cut off."
        submitLabel="Issue and download"
        staysOpen
      >
        <Checkbox
          label="Also replace the passwords of vehicles that have never connected"
          description="For a lost file. Their earlier passwords stop working."
          {...form.getInputProps('replaceUnused', { type: 'checkbox' })}
        />
      </FormDialog>
    );
  }
  const { issued, kept, keptUnused, saveAgain } = outcome;
  return (
    <Dialog title={title} onClose={close}>
      <Readouts of={{ Issued: formatNumber(issued), 'Kept theirs': formatNumber(kept) }} />
      {issued > 0 ? (
        <Notice tone="warning" title="Keep the file safe. It cannot be downloaded later." />
      ) : (
        <Text size="sm">No vehicle here lacks a password, so there is no file.</Text>
      )}
      {keptUnused > 0 && (
        <Text size="sm">
          {countOf(keptUnused, 'vehicle')} got a password earlier but never connected. If that file
          is lost, issue again and tick the box.
        </Text>
      )}
      <Footer>
        {issued > 0 && (
          <Button variant="default" onClick={saveAgain}>
            Save the file again
          </Button>
        )}
        <Button onClick={close}>Done</Button>
      </Footer>
    </Dialog>
  );
}
