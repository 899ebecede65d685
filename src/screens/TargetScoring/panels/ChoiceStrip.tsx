import type { ComponentProps } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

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
      <View style={styles.content}>
        <ChoiceGroup {...props} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1 },
});
