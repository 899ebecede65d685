import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Row, Text } from '@/components/atoms';
import { useAppSelector } from '@/hooks/store';
import { useColors } from '@/hooks/theme/useColors';
import { selectUpload } from '@/store';

export function UploadProgressBar() {
  const colors = useColors();
  const percent = useAppSelector((state) => Math.floor((selectUpload(state)?.fraction ?? 0) * 100));
  return (
    <Row
      accessible
      aria-label="Upload progress"
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      gap={spacing.small}
      role="progressbar"
    >
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { backgroundColor: colors.primary, width: `${percent}%` }]} />
      </View>
      <Text variant="label">{percent}%</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 4, flex: 1, height: 8, overflow: 'hidden' },
  bar: { borderRadius: 4, height: '100%' },
});
