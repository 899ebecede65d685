import type { ReactElement } from 'react';

import { NavLink } from 'react-router';

import { NAVIGATION_ENTRIES } from '~/navigation/entries';

import { Logo } from '../atoms';
import { AccountMenu } from './AccountMenu';
import classes from './Sidebar.module.css';

export function Sidebar({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  return (
    <div className={classes.sidebar}>
      <div className={classes.logo}>
        <Logo />
      </div>
      <nav aria-label="Main" className={classes.navigation}>
        {NAVIGATION_ENTRIES.map(({ path, label, icon: Icon }) => (
          <NavLink key={path} to={path} className={classes.link} onClick={onNavigate}>
            <Icon size={18} />
            {label}
          </NavLink>
        ))}
      </nav>
      <AccountMenu />
    </div>
  );
}
