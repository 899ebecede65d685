import type { ReactElement } from 'react';
import type { Overview } from '~/data/services/overview';

import { Button, Group, Text } from '@mantine/core';
import { Check, ListOrdered, UserCog, Users } from 'lucide-react';
import { Link } from 'react-router';

import { Avatar, Detail, StatusPill } from '~/components/atoms';
import { Card } from '~/components/molecules';

import classes from './overview.module.css';

const STEPS = [
  {
    key: 'hasGuard',
    icon: Users,
    title: 'Add your guards',
    description: 'Import a spreadsheet with their licenses and last qualifications.',
    action: 'Add guards',
    to: '/guards',
  },
  {
    key: 'hasCourse',
    icon: ListOrdered,
    title: 'Publish a course',
    description: 'Start from a state template, or build your own.',
    action: 'Add a course',
    to: '/courses',
  },
  {
    key: 'hasInstructor',
    icon: UserCog,
    title: 'Invite an instructor',
    description: 'They run the course and seal records in the phone app.',
    action: 'Invite an instructor',
    to: '/team',
  },
] as const;

/** Renders nothing once every step is done. */
export function SetupChecklist({ overview }: { overview: Overview }): ReactElement | null {
  const openSteps = STEPS.filter(({ key }) => !overview[key]);
  if (openSteps.length === 0) return null;

  return (
    <Card
      title="Get ready for your first range day"
      subtitle={`${STEPS.length - openSteps.length} of ${STEPS.length} done`}
    >
      <ol className={classes.rows}>
        {STEPS.map((step) => (
          <Group component="li" key={step.key} gap="sm" py="sm">
            <Avatar icon={step.icon} />
            <div className={classes.stepText}>
              <Text fw={600}>{step.title}</Text>
              <Detail>{step.description}</Detail>
            </div>
            {overview[step.key] ? (
              <StatusPill tone="success" icon={Check} label="Done" />
            ) : (
              <Button
                component={Link}
                to={step.to}
                variant={step === openSteps[0] ? 'filled' : 'default'}
              >
                {step.action}
              </Button>
            )}
          </Group>
        ))}
      </ol>
    </Card>
  );
}
