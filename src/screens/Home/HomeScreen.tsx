import type { ScreenProps } from '@/navigation/routes';

import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';

import { Button, IconButton, Logo, Row, SectionLabel } from '@/components/atoms';
import { EmptyState, ListCard, Notice, ScreenHeader } from '@/components/molecules';
import { OfflinePill, RecordRow } from '@/components/organisms';
import { ScreenFrame } from '@/components/templates';
import { formatCount } from '@/domain/formatting';
import { useAppSelector } from '@/hooks/store';
import { useCatalogRefresh } from '@/hooks/sync/useCatalogRefresh';
import { useToday } from '@/hooks/ui/useToday';
import {
  selectDamagedSessionIds,
  selectDrafts,
  selectProfile,
  selectRecentRecords,
  selectSyncSummary,
} from '@/store';

import { OpenSessions } from './OpenSessions';
import { RequalificationCard } from './RequalificationCard';
import { SyncCard } from './SyncCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const refreshCatalog = useCatalogRefresh();
  const today = useToday();
  const { user, company } = useAppSelector(selectProfile);
  const drafts = useAppSelector(selectDrafts);
  const records = useAppSelector(selectRecentRecords);
  const { failedCount } = useAppSelector(selectSyncSummary);
  const damagedCount = useAppSelector(selectDamagedSessionIds).length;
  const openSyncStatus = (): void => navigation.navigate('SyncStatus');

  return (
    <ScreenFrame
      footer={
        <Button
          icon={Plus}
          label="New session"
          onPress={() => navigation.navigate('GuardPicker')}
        />
      }
      header={
        <ScreenHeader
          actions={
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          }
          leading={<Logo size={36} />}
          status={<OfflinePill />}
          subtitle={company.name}
          title={user.displayName}
        />
      }
      onRefresh={refreshCatalog}
    >
      <Row align="stretch" wrap>
        <RequalificationCard onPress={() => navigation.navigate('Requalification')} today={today} />
        <SyncCard onPress={openSyncStatus} today={today} />
      </Row>
      {failedCount > 0 && (
        <Notice
          message="Everything is still saved on this phone."
          onPress={openSyncStatus}
          title={`${formatCount(failedCount, 'item')} failed to sync`}
          tone="error"
        />
      )}
      {damagedCount > 0 && (
        <Notice
          onPress={openSyncStatus}
          title={`${formatCount(damagedCount, 'session')} could not be read`}
          tone="error"
        />
      )}
      {drafts.length > 0 && <OpenSessions drafts={drafts} />}
      {records.length > 0 && (
        <>
          <SectionLabel>Sealed records</SectionLabel>
          <ListCard>
            {records.map((summary) => (
              <RecordRow
                key={summary.id}
                onPress={() => navigation.navigate('RecordDetail', { recordId: summary.id })}
                summary={summary}
                today={today}
              />
            ))}
          </ListCard>
          <Button
            label="All records on this phone"
            onPress={() => navigation.navigate('RecordList')}
            variant="link"
          />
        </>
      )}
      {drafts.length === 0 && records.length === 0 && (
        <EmptyState title={'No sessions yet.\nStart a qualification.'} />
      )}
    </ScreenFrame>
  );
}
