import type { LucideIcon } from 'lucide-react-native';
import type { Colors } from '@/assets/theme';

import { View } from 'react-native';

import { sizes } from '@/assets/theme';
import { useColors } from '@/hooks/theme/useColors';

interface Props {
  icon: LucideIcon;
  color?: keyof Colors;
  size?: number;
}

/** A decorative icon; the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'textPrimary', size = sizes.icon }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
