import { Button, Group, List, Text } from '@mantine/core';
import type { Zones } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useTask } from '../../hooks/useTask';
import type { ZoneDraft, ZonePreview } from '../../types/zones';
import { Facts, Readouts } from '../data/Facts';
import { Failure } from '../data/Notice';
import { ZONE_ROLE_LABELS } from '../format/labels';
import { countOf, formatNumber } from '../format/numbers';
import { Plate } from '../layout/Plate';
import { shapesOf } from '../map/geometry';

export function ZoneCounts({ zones }: { zones: Zones }): ReactNode {
  return (
    <Facts
      of={{
        'Service area (solid edge)': countOf(shapesOf(zones, 'service').length, 'part'),
        'No parking (dashed edge)': countOf(shapesOf(zones, 'no-parking').length, 'area'),
      }}
    />
  );
}

interface StepProps {
  back: ReactNode;
  onNext: () => Promise<unknown>;
}

function StepActions({ back, label, onNext }: StepProps & { label: string }): ReactNode {
  const task = useTask();
  return (
    <>
      <Failure error={task.error} />
      <Group gap="xs" grow>
        {back}
        <Button loading={task.isRunning} onClick={() => void task.run(onNext)}>
          {label}
        </Button>
      </Group>
    </>
  );
}

export function DrawingPanel({ draft, ...step }: StepProps & { draft: ZoneDraft }): ReactNode {
  return (
    <Plate title={ZONE_ROLE_LABELS[draft.role]}>
      <Readouts of={{ 'Areas drawn': formatNumber(draft.shapes.length) }} />
      <List size="sm" spacing={4}>
        <List.Item>To draw, click each corner, then the first one again.</List.Item>
        <List.Item>To reshape, click an area and drag its corners or midpoints.</List.Item>
        <List.Item>Right-click a corner to drop it.</List.Item>
      </List>
      <StepActions label="Preview" {...step} />
    </Plate>
  );
}

export function PreviewPanel({
  preview,
  ...step
}: StepProps & { preview: ZonePreview }): ReactNode {
  return (
    <Plate title="Preview">
      <Readouts of={{ 'Parking allowed on': `${formatNumber(preview.areaKm2, 2)} km²` }} />
      <ZoneCounts zones={preview.zones} />
      <Facts of={{ 'Shapes skipped': preview.skipped, 'Shapes repaired': preview.repaired }} />
      <Text size="sm" c="dimmed">
        Nothing is saved yet. Saving replaces the zones at once, for trips under way too.
      </Text>
      <StepActions label="Save zones" {...step} />
    </Plate>
  );
}
