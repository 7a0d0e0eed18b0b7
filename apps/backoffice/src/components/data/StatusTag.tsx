import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Status } from '../../types/look';
import classes from './data.module.css';

export function StatusTag({ label, tone }: Status): ReactNode {
  return (
    <Box component="span" className={classes.tag} style={{ '--tone': `var(--${tone})` }}>
      {label}
    </Box>
  );
}
