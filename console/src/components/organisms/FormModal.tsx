import type { ReactElement, ReactNode } from 'react';
import type { FormStatus } from '~/hooks/forms/useApiForm';

import { Button, Group, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';

import { useFocusRestore } from '~/hooks/useFocusRestore';

import { Form } from './Form';
import { DiscardPrompt, UnsavedChangesGuard } from './UnsavedChangesGuard';

export interface FormModalProps {
  title: string;
  description?: ReactNode;
  submitLabel: string;
  isDestructive?: boolean;
  size?: 'md' | 'lg' | 'xl';
  form: FormStatus;
  onClose: () => void;
  children?: ReactNode;
}

/** Open while it is mounted. Asks before it closes with unsaved changes. */
export function FormModal({
  title,
  description,
  submitLabel,
  isDestructive = false,
  size = 'md',
  form,
  onClose,
  children,
}: FormModalProps): ReactElement {
  const [isPromptOpen, prompt] = useDisclosure();
  useFocusRestore();

  function requestClose(): void {
    if (form.isSubmitting) return;
    if (form.hasUnsavedChanges) prompt.open();
    else onClose();
  }

  return (
    <>
      <Modal opened onClose={requestClose} closeOnEscape={!isPromptOpen} title={title} size={size}>
        <Form
          form={form}
          actions={
            <Group justify="flex-end" gap="xs" mt="xs">
              <Button variant="default" onClick={requestClose}>
                Cancel
              </Button>
              <Button
                type="submit"
                color={isDestructive ? 'error' : undefined}
                loading={form.isSubmitting}
              >
                {submitLabel}
              </Button>
            </Group>
          }
        >
          {description && (
            <Text component="div" fz="0.875rem" c="dimmed">
              {description}
            </Text>
          )}
          {children}
        </Form>
      </Modal>
      {isPromptOpen && <DiscardPrompt onKeep={prompt.close} onDiscard={onClose} />}
      {form.hasUnsavedChanges && <UnsavedChangesGuard />}
    </>
  );
}
