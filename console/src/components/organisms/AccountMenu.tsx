import type { MantineColorScheme } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

import { Menu, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import { Check, ChevronsUpDown, LogOut, Monitor, Moon, Sun } from 'lucide-react';

import { clearSignedInState } from '~/data/queryClient';
import { signOut } from '~/data/services/auth';
import { useProfile } from '~/hooks/auth/useProfile';
import { useAction } from '~/hooks/useAction';

import { PersonLabel } from '../molecules';
import classes from './Sidebar.module.css';

const COLOR_SCHEMES: { value: MantineColorScheme; label: string; icon: LucideIcon }[] = [
  { value: 'auto', label: 'System', icon: Monitor },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function AccountMenu(): ReactElement {
  const { user } = useProfile();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const signOutAction = useAction(() => signOut().then(clearSignedInState));

  return (
    <Menu position="top-start" width="target">
      <Menu.Target>
        <UnstyledButton className={classes.account} aria-label={`Account: ${user.displayName}`}>
          <PersonLabel name={user.displayName} detail="Admin" />
          <ChevronsUpDown size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>Theme</Menu.Label>
        {COLOR_SCHEMES.map(({ value, label, icon: Icon }) => (
          <Menu.Item
            key={value}
            aria-current={value === colorScheme}
            leftSection={<Icon size={16} />}
            rightSection={value === colorScheme && <Check size={16} />}
            onClick={() => {
              setColorScheme(value);
            }}
          >
            {label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item
          leftSection={<LogOut size={16} />}
          onClick={() => {
            signOutAction.mutate();
          }}
        >
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
