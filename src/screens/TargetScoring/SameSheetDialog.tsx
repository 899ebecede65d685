import type { ScoringEditor } from '@/hooks/scoring/useScoringEditor';

import { Button, Text } from '@/components/atoms';
import { Sheet, SwitchRow } from '@/components/molecules';
import { filterHoles } from '@/domain/editorState';
import { formatCount } from '@/domain/formatting';

interface Props {
  editor: ScoringEditor;
  onDismiss(): void;
}

export function SameSheetDialog({ editor, onDismiss }: Props) {
  const matchedCount = filterHoles(editor.holes, 'matched').length;
  return (
    <Sheet onDismiss={onDismiss} title="Is this the same paper?">
      <Text color="textSecondary">
        When one sheet stays up, the holes of other stages and of a re-fired attempt are gray and do
        not count again. If a new shot went through a gray hole, tap that hole to count it.
      </Text>
      <SwitchRow
        onChange={editor.setSameSheet}
        subtitle={`${formatCount(matchedCount, 'gray hole')}, ${formatCount(editor.hits.length, 'hit')}`}
        title="Same paper as before"
        value={matchedCount > 0 || editor.state.sameSheetMode === 'on'}
      />
      <Button label="Done" onPress={onDismiss} />
    </Sheet>
  );
}
