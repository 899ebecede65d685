import type { ComponentProps } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { ChoiceGroup } from '@/components/molecules';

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
        <ChoiceGroup {...props} />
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
