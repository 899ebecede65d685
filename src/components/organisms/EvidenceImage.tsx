import type { StyleProp, ViewStyle } from 'react-native';

import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';

import { radii } from '@/assets/theme';
import { Icon } from '@/components/atoms';
import { useEvidenceUri } from '@/hooks/evidence/useEvidenceUri';
import { useColors } from '@/hooks/theme/useColors';

interface Props {
  hash: string;
  /** Read by screen readers. Leave it out when the text beside the image says the same. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
}

/** A thumbnail of a stored photo or signature. */
export function EvidenceImage({ hash, label, resizeMode = 'cover', style }: Props) {
  const colors = useColors();
  const evidence = useEvidenceUri(hash);
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceRaised }, style]}>
      {evidence.status === 'ready' && (
        <Image
          accessible={label !== undefined}
          aria-label={label}
          // Android otherwise decodes a 12 MP photo at full size.
          resizeMethod="resize"
          resizeMode={resizeMode}
          source={{ uri: evidence.uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {evidence.status === 'unavailable' && <Icon color="textSecondary" icon={ImageOff} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: radii.input,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
