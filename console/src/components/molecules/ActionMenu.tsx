import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis } from 'lucide-react';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onClick: () => void;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  /** The button's accessible name, such as "Actions for Dana Whitfield". */
  label: string;
  /** A false entry is skipped, so that an action can be conditional. */
  actions: (MenuAction | false)[];
}

export function ActionMenu({ label, actions }: ActionMenuProps): ReactElement {
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={label}>
          <Ellipsis size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={200}>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <Menu.Item
              key={action.label}
              color={action.isDestructive ? 'error' : undefined}
              leftSection={<action.icon size={16} />}
              onClick={() => {
                action.onClick();
              }}
            >
              {action.label}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
