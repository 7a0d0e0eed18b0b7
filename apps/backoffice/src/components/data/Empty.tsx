import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { MopedDrawing } from '../layout/MopedDrawing';

export interface EmptyText {
  title: string;
  /** What to do next, or what will fill the list. */
  hint: string;
}

export function Empty({ title, hint, children }: EmptyText & { children?: ReactNode }): ReactNode {
  return (
    <Stack align="center" ta="center" gap={4} p="xl">
      <MopedDrawing width={130} />
      <Text fw={600} mt="xs">
        {title}
      </Text>
      <Text c="dimmed" size="sm" maw={420} mb={children ? 'sm' : 0}>
        {hint}
      </Text>
      {children}
    </Stack>
  );
}
