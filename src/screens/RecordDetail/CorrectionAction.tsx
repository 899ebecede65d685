import type { RecordSummary } from '@/domain/recordSummary';
import type { Navigation } from '@/navigation/routes';

import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState } from 'react';

import { Button } from '@/components/atoms';
import { useAppSelector } from '@/hooks/store';
import { selectCorrectionId, selectDrafts } from '@/store';

import { CorrectionSheet } from './CorrectionSheet';

/** A record has at most one correction, so an open one is continued instead. */
export function CorrectionAction({ summary }: { summary: RecordSummary }) {
  const navigation = useNavigation<Navigation>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openCorrection = useAppSelector(selectDrafts).find(
    ({ content }) => content.correctedSessionId === summary.id,
  );
  const correctionId = useAppSelector((state) => selectCorrectionId(state, summary.id));
  if (summary.voiding || correctionId) return null;

  function openReview(sessionId: string): void {
    navigation.navigate('Review', { sessionId });
  }

  return (
    <>
      <Button
        icon={FilePen}
        label={openCorrection ? 'Continue the correction' : 'Correct this record'}
        onPress={() =>
          openCorrection ? openReview(openCorrection.content.id) : setIsSheetOpen(true)
        }
        variant="secondary"
      />
      {isSheetOpen && (
        <CorrectionSheet
          onClose={() => setIsSheetOpen(false)}
          onStarted={openReview}
          recordId={summary.id}
        />
      )}
    </>
  );
}
