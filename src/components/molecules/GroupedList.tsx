import type { ReactElement } from 'react';
import type { Colors } from '@/assets/theme';

import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/assets/theme';
import { Divider, SectionLabel } from '@/components/atoms';
import { useColors } from '@/hooks/theme/useColors';
import { useRefreshControl } from '@/hooks/ui/useRefreshControl';

export interface ListGroup<Item> {
  title?: string;
  titleColor?: keyof Colors;
  items: Item[];
}

type Entry<Item> =
  | { type: 'title'; title: string; color?: keyof Colors }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean };

function flattenGroups<Item>(groups: ListGroup<Item>[]): Entry<Item>[] {
  return groups.flatMap(({ title, titleColor, items }) => {
    const entries = items.map((item, index): Entry<Item> => ({
      type: 'item',
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && items.length > 0
      ? [{ type: 'title', title, color: titleColor }, ...entries]
      : entries;
  });
}

interface Props<Item> {
  groups: ListGroup<Item>[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Shown when no group has an item. */
  emptyState?: ReactElement;
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list whose groups look like `ListCard`s. Put it in a `Screen` with `layout="fixed"`. */
export function GroupedList<Item>({
  groups,
  getKey,
  renderItem,
  emptyState,
  onRefresh,
}: Props<Item>) {
  const colors = useColors();
  const refreshControl = useRefreshControl(onRefresh);
  const entries = useMemo(() => flattenGroups(groups), [groups]);

  function renderEntry({ item: entry }: { item: Entry<Item> }): ReactElement {
    if (entry.type === 'title') {
      return (
        <View style={styles.title}>
          <SectionLabel color={entry.color}>{entry.title}</SectionLabel>
        </View>
      );
    }
    return (
      <View
        style={[
          styles.item,
          entry.isFirst && styles.firstItem,
          entry.isLast && styles.lastItem,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {!entry.isFirst && <Divider />}
        {renderItem(entry.item)}
      </View>
    );
  }

  return (
    <FlashList
      contentContainerStyle={styles.content}
      data={entries}
      getItemType={(entry) => entry.type}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={(entry) => (entry.type === 'title' ? entry.title : getKey(entry.item))}
      ListEmptyComponent={emptyState}
      // A new search shows its first match, not the row that was on top before.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      renderItem={renderEntry}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  title: { paddingBottom: spacing.gap },
  item: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: spacing.card },
  firstItem: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
  },
  lastItem: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
    marginBottom: spacing.gap,
  },
});
