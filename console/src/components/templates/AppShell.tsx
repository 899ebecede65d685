import type { ReactElement, ReactNode } from 'react';

import { ActionIcon, Drawer, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Menu } from 'lucide-react';

import { LiveStatusContext, useLiveUpdates } from '~/hooks/live/useLiveUpdates';

import { Logo } from '../atoms';
import { LivePill, Sidebar } from '../organisms';
import classes from './AppShell.module.css';

/** The navigation around every signed-in page: a sidebar, or a top bar and drawer when narrow. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const liveStatus = useLiveUpdates();
  const [isDrawerOpen, drawer] = useDisclosure();

  return (
    <LiveStatusContext value={liveStatus}>
      <div className={classes.shell}>
        <a href="#content" className={classes.skipLink}>
          Skip to content
        </a>
        <aside className={classes.sidebar}>
          <Sidebar />
        </aside>
        <header className={classes.topBar}>
          <Logo />
          <Group gap="xs">
            <LivePill />
            <ActionIcon
              size={44}
              className={classes.menuButton}
              aria-label="Open menu"
              onClick={drawer.open}
            >
              <Menu size={22} />
            </ActionIcon>
          </Group>
        </header>
        <Drawer.Root opened={isDrawerOpen} onClose={drawer.close} size={264} position="right">
          <Drawer.Overlay bg="var(--color-backdrop)" />
          <Drawer.Content aria-label="Menu">
            <Sidebar onNavigate={drawer.close} />
          </Drawer.Content>
        </Drawer.Root>
        <main id="content" tabIndex={-1} className={classes.content}>
          {children}
        </main>
      </div>
    </LiveStatusContext>
  );
}
