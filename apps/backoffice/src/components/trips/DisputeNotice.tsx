import { Text } from '@mantine/core';
import type { Trip } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { Notice } from '../data/Notice';

const OUTCOMES = {
  open: { tone: 'warning', title: 'The rider disputes this fare' },
  refunded: { tone: 'good', title: 'Disputed, and refunded' },
  upheld: { tone: 'muted', title: 'Disputed, and the fare was upheld' },
} as const;

export function DisputeNotice({ dispute }: Pick<Trip, 'dispute'>): ReactNode {
  if (!dispute) return null;
  return (
    <Notice {...OUTCOMES[dispute.status]}>
      <Text>“{dispute.reason}”</Text>
      {dispute.note && <Text size="sm">Our answer: {dispute.note}</Text>}
    </Notice>
  );
}
