import type { ReactElement } from 'react';

import { Button, SimpleGrid, Tabs } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { UserPlus } from 'lucide-react';
import { useNavigate, useParams } from 'react-router';

import { PageLayout } from '~/components/templates';
import { useProfile } from '~/hooks/auth/useProfile';
import NotFoundPage from '~/pages/errors/NotFoundPage';

import { CompanyCard } from './CompanyCard';
import { DigestCard } from './DigestCard';
import { UserFormModal } from './UserFormModal';
import { UserTable } from './UserTable';

export default function TeamPage(): ReactElement {
  const { company } = useProfile();
  const navigate = useNavigate();
  const { tab = 'people' } = useParams();
  const [isInviting, invitation] = useDisclosure();
  if (tab !== 'people' && tab !== 'settings') return <NotFoundPage />;

  return (
    <PageLayout
      title="Team"
      subtitle={`Instructors, admins and settings of ${company.name}`}
      actions={
        tab === 'people' && (
          <Button leftSection={<UserPlus size={18} />} onClick={invitation.open}>
            Invite
          </Button>
        )
      }
    >
      <Tabs
        value={tab}
        keepMounted={false}
        onChange={(value) => void navigate(value === 'settings' ? '/team/settings' : '/team')}
      >
        <Tabs.List mb="md">
          <Tabs.Tab value="people">People</Tabs.Tab>
          <Tabs.Tab value="settings">Settings</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="people">
          <UserTable />
        </Tabs.Panel>
        <Tabs.Panel value="settings">
          <SimpleGrid cols={{ base: 1, md: 2 }}>
            <CompanyCard />
            <DigestCard />
          </SimpleGrid>
        </Tabs.Panel>
      </Tabs>
      {isInviting && <UserFormModal onClose={invitation.close} />}
    </PageLayout>
  );
}
