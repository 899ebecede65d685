import type { Draft } from '@/domain/draft';
import type { Navigation } from '@/navigation/routes';

import { useNavigation } from '@react-navigation/native';

import { SectionLabel } from '@/components/atoms';
import { resumeSession } from '@/navigation/sessionRoutes';

import { OpenSessionCard } from './OpenSessionCard';

type DraftGroup = [Draft, ...Draft[]];

function groupByLine(drafts: Draft[]): Map<string, DraftGroup> {
  const groups = new Map<string, DraftGroup>();
  for (const draft of drafts) {
    const key = draft.lineId ?? draft.content.id;
    const group = groups.get(key);
    groups.set(key, group ? [...group, draft] : [draft]);
  }
  return groups;
}

export function OpenSessions({ drafts }: { drafts: Draft[] }) {
  const navigation = useNavigation<Navigation>();

  return (
    <>
      <SectionLabel>Open sessions</SectionLabel>
      {[...groupByLine(drafts)].map(([key, group]) => (
        <OpenSessionCard
          drafts={group}
          key={key}
          onPress={() => resumeSession(navigation, group)}
        />
      ))}
    </>
  );
}
