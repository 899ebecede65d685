import type { TextProps } from '@/components/atoms';

import { Text } from '@/components/atoms';
import { splitHash } from '@/domain/formatting';

export function HashText({ hash, color }: { hash: string } & Pick<TextProps, 'color'>) {
  return (
    <Text color={color} selectable variant="hash">
      {splitHash(hash).join(' ')}
    </Text>
  );
}
