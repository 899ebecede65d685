import type { ComponentProps } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { ChoiceGroup } from '@/components/molecules';

/** In dp: six values fit in a sheet, and the sixth shows on a 320 dp screen. */
const CHOICE_GAP = 6;

/** A `ChoiceGroup` on one line that scrolls, so that the photo above it keeps its height. */
export function ChoiceStrip(props: ComponentProps<typeof ChoiceGroup<number>>) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <View style={styles.choices}>
        <ChoiceGroup gap={CHOICE_GAP} {...props} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It reaches through the gutters, where the edge of the next choice shows that there is more.
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  choices: { flexGrow: 1 },
});
