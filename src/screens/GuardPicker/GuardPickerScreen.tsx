import type { Guard } from '@/domain/roster';
import type { ScreenProps } from '@/navigation/routes';

import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { Button } from '@/components/atoms';
import { MAX_LINE_SIZE } from '@/domain/firingLine';
import { useFeedback } from '@/hooks/feedback/useFeedback';

import { RosterScreen } from './RosterScreen';

export function GuardPickerScreen({ navigation }: ScreenProps<'GuardPicker'>) {
  const { showToast } = useFeedback();
  /** In the order of selection, which becomes the lane order. Undefined while picking one guard. */
  const [selectedIds, setSelectedIds] = useState<string[]>();

  function handleGuardPress({ id }: Guard): void {
    if (!selectedIds) {
      navigation.navigate('SessionSetup', { guardIds: [id] });
    } else if (selectedIds.includes(id)) {
      setSelectedIds(selectedIds.filter((selectedId) => selectedId !== id));
    } else if (selectedIds.length < MAX_LINE_SIZE) {
      setSelectedIds([...selectedIds, id]);
    } else {
      showToast(`A firing line holds up to ${MAX_LINE_SIZE} guards.`, 'warning');
    }
  }

  function renderFooter(guardCount: number) {
    if (!selectedIds) {
      return guardCount > 1 ? (
        <Button
          icon={Users}
          label="Run a firing line"
          onPress={() => setSelectedIds([])}
          variant="secondary"
        />
      ) : null;
    }
    const isLine = selectedIds.length > 1;
    return (
      <>
        {!isLine && (
          <Button
            label="Pick one guard instead"
            onPress={() => setSelectedIds(undefined)}
            variant="link"
          />
        )}
        <Button
          icon={Users}
          isDisabled={!isLine}
          label={isLine ? `Set up a line of ${selectedIds.length}` : 'Select at least 2 guards'}
          onPress={() => navigation.navigate('SessionSetup', { guardIds: selectedIds })}
        />
      </>
    );
  }

  return (
    <RosterScreen
      onPressGuard={handleGuardPress}
      renderFooter={renderFooter}
      selectedIds={selectedIds}
      title={selectedIds ? 'Select the line' : 'Pick a guard'}
    />
  );
}
