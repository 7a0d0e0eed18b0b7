import { Text, Title } from '@mantine/core';
import { BRAND_NAME } from '@scooter/core';
import type { ReactNode } from 'react';
import { Brand } from './Brand';
import { MopedDrawing } from './MopedDrawing';
import classes from './SignInFrame.module.css';

export function SignInFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <main className={classes.frame}>
      <title>{`Sign in · ${BRAND_NAME} office`}</title>
      <div className={`instrument-panel ${classes.panel}`}>
        <Brand />
        <MopedDrawing width="80%" />
        <Text size="lg" fw={600}>
          The fleet, its riders and their queues, at one desk.
        </Text>
      </div>
      <div className={classes.form}>
        <Title order={1}>Sign in</Title>
        {children}
      </div>
    </main>
  );
}
