import type { ReactElement } from 'react';

import { Button, Group, Modal, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useBlocker } from 'react-router';

interface DiscardPromptProps {
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps): ReactElement {
  return (
    <Modal opened onClose={onKeep} title="Discard your changes?" size="sm" zIndex={250}>
      <Text fz="0.875rem" c="dimmed">
        What you entered here has not been saved.
      </Text>
      <Group justify="flex-end" gap="xs" mt="lg">
        <Button variant="default" onClick={onKeep} data-autofocus>
          Keep editing
        </Button>
        <Button color="error" onClick={onDiscard}>
          Discard
        </Button>
      </Group>
    </Modal>
  );
}

/**
 * Asks before the page is left. Render it only while there are unsaved changes, because the router
 * supports one blocker at a time.
 */
export function UnsavedChangesGuard(): ReactElement | null {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  );
  useWindowEvent('beforeunload', (event) => {
    event.preventDefault();
  });
  return blocker.state === 'blocked' ? (
    <DiscardPrompt onKeep={blocker.reset} onDiscard={blocker.proceed} />
  ) : null;
}
