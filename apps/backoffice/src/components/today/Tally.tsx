import type { ReactNode } from 'react';
import classes from './today.module.css';

/** Links between hairlines, each holding a `TallyRow`. */
export function Tally({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.tally}>{children}</div>;
}

export function TallyRow({ label, count = '–' }: { label: string; count?: string }): ReactNode {
  return (
    <>
      {label} <b data-clear={count === '0' || undefined}>{count}</b>
    </>
  );
}
