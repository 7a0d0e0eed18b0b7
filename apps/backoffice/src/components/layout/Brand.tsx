import { Group, Text } from '@mantine/core';
import { BRAND_NAME } from '@scooter/core';
import type { ReactNode } from 'react';

export function Brand(): ReactNode {
  return (
    <Group gap={10} wrap="nowrap">
      <svg viewBox="0 0 32 32" width={28} height={28} aria-hidden>
        <path d="M8 0h24v24l-8 8H0V8z" fill="var(--brand)" />
        <path d="M19 5 9 18h6l-2 9 10-13h-6z" fill="var(--on-brand)" />
      </svg>
      <Text size="lg" fw={700} lh={1}>
        {BRAND_NAME} <span className="readout-label">Office</span>
      </Text>
    </Group>
  );
}
