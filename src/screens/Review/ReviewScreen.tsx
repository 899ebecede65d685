import type { ScreenProps } from '@/navigation/routes';
import type { Detail } from './DetailSheet';

import FilePen from 'lucide-react-native/icons/file-pen';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { COMPACT_MAX_FONT_SCALE } from '@/assets/theme';
import { Button, SectionLabel, Text } from '@/components/atoms';
import { LaneHeading, Notice } from '@/components/molecules';
import {
  DraftInterruptions,
  OfflinePill,
  ResultCard,
  SheetScoreList,
  SignatureCards,
} from '@/components/organisms';
import { Screen } from '@/components/templates';
import { isSignedFor } from '@/domain/firingLine';
import { EMPLOYER_RECORD_STATEMENT, formatCount } from '@/domain/formatting';
import { listDraftBlockers } from '@/domain/sessionProgress';
import { useDrafts } from '@/hooks/session/useDrafts';
import { useSessionCompletion } from '@/hooks/session/useSessionCompletion';
import { openSheet } from '@/navigation/sessionRoutes';

import { BlockerNotices } from './BlockerNotices';
import { DetailSheet } from './DetailSheet';
import { SessionActions } from './SessionActions';
import { SessionDetails } from './SessionDetails';

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  const { sessionId } = route.params;
  const [draft] = useDrafts([sessionId]);
  const { sealSession } = useSessionCompletion();
  const [editedDetail, setEditedDetail] = useState<Detail | null>(null);
  if (!draft) return null;

  const { content } = draft;
  const blockers = listDraftBlockers(draft);
  const isBlocked = blockers.length > 0;

  return (
    <Screen
      footer={
        <>
          {isBlocked && (
            <Text
              align="center"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              variant="caption"
            >
              {`${formatCount(blockers.length, 'item')} to finish before sealing`}
            </Text>
          )}
          <Button
            icon={Lock}
            isDisabled={isBlocked}
            label="Seal record"
            onPress={() => sealSession(draft)}
          />
        </>
      }
      status={<OfflinePill />}
      subtitle={content.laneNumber === null ? content.guard.fullName : content.course.name}
      title="Review and seal"
    >
      <LaneHeading session={content} />
      {content.correctedSessionId && (
        <Notice
          icon={FilePen}
          message={content.correctionReason ?? undefined}
          onPress={() => setEditedDetail('correctionReason')}
          title="Correction of a sealed record"
          tone="neutral"
        />
      )}
      <ResultCard session={content} />
      <SheetScoreList
        onOpenSheet={(sheet) => openSheet(navigation, sessionId, sheet)}
        pendingPhotos={draft.pendingPhotos}
        session={content}
      />
      <BlockerNotices blockers={blockers} draft={draft} onEditDetail={setEditedDetail} />
      <DraftInterruptions draft={draft} title="Interruptions" />
      {isSignedFor(draft) && (
        <>
          <SectionLabel>Signatures</SectionLabel>
          <SignatureCards session={content} />
        </>
      )}
      <SessionDetails draft={draft} onEditDetail={setEditedDetail} />
      <SessionActions draft={draft} onEditDetail={setEditedDetail} />
      <Text align="center" color="textSecondary" variant="caption">
        {EMPLOYER_RECORD_STATEMENT}
      </Text>
      {editedDetail && (
        <DetailSheet detail={editedDetail} draft={draft} onClose={() => setEditedDetail(null)} />
      )}
    </Screen>
  );
}
