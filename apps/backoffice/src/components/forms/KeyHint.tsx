import type { ReactNode } from 'react';
import classes from './forms.module.css';

/** Screen readers get the key from the control's `aria-keyshortcuts` instead. */
export function KeyHint({ children }: { children: string }): ReactNode {
  return (
    <kbd className={classes.key} aria-hidden>
      {children}
    </kbd>
  );
}
