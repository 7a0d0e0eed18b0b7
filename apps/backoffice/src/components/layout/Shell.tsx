import { Burger } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Brand } from './Brand';
import classes from './Shell.module.css';

interface Props {
  menu: ReactNode;
  account: ReactNode;
  children: ReactNode;
}

/** The frame of every signed-in screen. In a narrow window the menu folds behind a button. */
export function Shell({ menu, account, children }: Props): ReactNode {
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <div className={classes.shell}>
      <a className={classes.skip} href="#content">
        Skip to content
      </a>
      <aside className={`instrument-panel ${classes.sidebar}`} data-open={isMenuOpen || undefined}>
        <div className={classes.top}>
          <Brand />
          <Burger
            hiddenFrom="sm"
            color="var(--text)"
            opened={isMenuOpen}
            onClick={() => setMenuOpen(!isMenuOpen)}
            aria-label="Menu"
            aria-expanded={isMenuOpen}
          />
        </div>
        <nav className={classes.menu} aria-label="Main" onClick={() => setMenuOpen(false)}>
          {menu}
        </nav>
        <div className={classes.account}>{account}</div>
      </aside>
      <main id="content" className={classes.content}>
        {children}
      </main>
    </div>
  );
}

export function MenuGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <div className={classes.group}>
      {title && <div className={`readout-label ${classes.groupTitle}`}>{title}</div>}
      {children}
    </div>
  );
}

export function MenuCount({ count }: { count: string | undefined }): ReactNode {
  return count && count !== '0' && <span className={classes.count}>{count}</span>;
}
