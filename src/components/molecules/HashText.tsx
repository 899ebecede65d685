import { Text } from '@/components/atoms';
import { splitHash } from '@/domain/formatting';

const GROUPS_PER_LINE = 4;

export function HashText({ hash }: { hash: string }) {
  const groups = splitHash(hash);
  return (
    <Text selectable testID="seal-hash" variant="hash">
      {`${groups.slice(0, GROUPS_PER_LINE).join(' ')}\n${groups.slice(GROUPS_PER_LINE).join(' ')}`}
    </Text>
  );
}
