import type { TextProps } from '@/components/atoms';

import { Text } from '@/components/atoms';
import { splitHash } from '@/domain/formatting';

/** Fits four groups on a line at the default text size. */
const MAX_WIDTH = 300;

export function HashText({ hash, color }: { hash: string } & Pick<TextProps, 'color'>) {
  return (
    <Text color={color} selectable style={{ maxWidth: MAX_WIDTH }} variant="hash">
      {splitHash(hash).join(' ')}
    </Text>
  );
}
