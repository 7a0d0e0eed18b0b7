import { Button, type ButtonProps, type ElementProps } from '@mantine/core';
import { BRAND_NAME } from '@scooter/core';
import type { ReactNode } from 'react';
import classes from './crew.module.css';

interface PageProps {
  title: string;
  panel: ReactNode;
  dock: ReactNode;
  children: ReactNode;
}

/** A screen for a phone in one hand: what to read at the top, and what to press at the bottom. */
export function CrewPage({ title, panel, dock, children }: PageProps): ReactNode {
  return (
    <main className={classes.frame}>
      <title>{`${title} · ${BRAND_NAME} crew`}</title>
      <header className={`instrument-panel ${classes.panel}`}>{panel}</header>
      <div className={classes.body}>{children}</div>
      {dock && <div className={classes.dock}>{dock}</div>}
    </main>
  );
}

export function ButtonGrid({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.buttons}>{children}</div>;
}

export const THUMB_BUTTON = { size: 'md', h: 48, px: 'xs', variant: 'default' } as const;
const MAIN_BUTTON = { size: 'lg', h: 56, variant: 'filled' } as const;

type ThumbButtonProps = ButtonProps & ElementProps<'button'> & { primary?: boolean };

export function ThumbButton({ primary, ...button }: ThumbButtonProps): ReactNode {
  return <Button {...(primary ? MAIN_BUTTON : THUMB_BUTTON)} {...button} />;
}
