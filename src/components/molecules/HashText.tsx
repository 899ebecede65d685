import type { TextProps } from '@/components/atoms';

import { Text } from '@/components/atoms';
import { splitHash } from '@/domain/formatting';

const GROUPS_PER_LINE = 4;

export function HashText({ hash, color }: { hash: string } & Pick<TextProps, 'color'>) {
  const groups = splitHash(hash);
  return (
    <Text color={color} selectable variant="hash">
      {`${groups.slice(0, GROUPS_PER_LINE).join(' ')}\n${groups.slice(GROUPS_PER_LINE).join(' ')}`}
    </Text>
  );
}
