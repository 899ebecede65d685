import type { FlexStyle, ViewProps } from 'react-native';

import { View } from 'react-native';

import { spacing } from '@/assets/theme';

interface Props extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap = spacing.gap, align, justify, fill, style, ...props }: Props) {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
