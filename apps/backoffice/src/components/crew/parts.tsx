import { Button, type ButtonProps, type ElementProps } from '@mantine/core';
import { BRAND_NAME } from '@scooter/core';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { paths } from '../navigation/paths';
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
      <div className={classes.dock}>{dock}</div>
    </main>
  );
}

export function ButtonGrid({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.buttons}>{children}</div>;
}

export const THUMB_BUTTON = { size: 'md', h: 48, px: 4, variant: 'default' } as const;
const MAIN_BUTTON = { size: 'lg', h: 56, variant: 'filled' } as const;

/** The way back to the list, beside a screen's main action. */
export function LastRow({ children }: { children?: ReactNode }): ReactNode {
  return (
    <div className={classes.main}>
      <Button {...THUMB_BUTTON} h={56} component={Link} to={paths.crew} aria-label="Back to work">
        <ChevronLeft />
      </Button>
      {children}
    </div>
  );
}

type ThumbButtonProps = ButtonProps & ElementProps<'button'> & { primary?: boolean };

export function ThumbButton({ primary, ...button }: ThumbButtonProps): ReactNode {
  return <Button {...(primary ? MAIN_BUTTON : THUMB_BUTTON)} {...button} />;
}
