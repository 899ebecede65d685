import type { Draft } from '@/domain/draft';
import type { Navigation } from '@/navigation/routes';

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';

import { Notice } from '@/components/molecules';
import { SheetScoreList } from '@/components/organisms';
import { TERMINATION_LABELS } from '@/domain/formatting';
import { getSheetStatus, listStageSheets } from '@/domain/sessionProgress';
import { openSheet } from '@/navigation/sessionRoutes';

/** What one guard already has for the current stage. It shows nothing before the first photo. */
export function StageStatus({ draft }: { draft: Draft }) {
  const navigation = useNavigation<Navigation>();
  const { content, pendingPhotos, currentStageOrder } = draft;
  const sheets = listStageSheets(draft, currentStageOrder).filter(
    (sheet) => getSheetStatus(draft, sheet) !== 'needs_photo',
  );
  return (
    <>
      {content.termination && (
        <Notice
          icon={Ban}
          message={content.termination.reason}
          title={TERMINATION_LABELS[content.termination.type]}
          tone="error"
        />
      )}
      {sheets.length > 0 && (
        <SheetScoreList
          onOpenSheet={(sheet) => openSheet(navigation, content.id, sheet)}
          pendingPhotos={pendingPhotos}
          session={content}
          sheets={sheets}
        />
      )}
    </>
  );
}
