import type { SessionContent } from '@/domain/record';

import { Row, Text } from '@/components/atoms';

import { LaneBadge } from './LaneBadge';

/** Says in large type whose session this is. A guard without a lane needs no such heading. */
export function LaneHeading({
  session,
}: {
  session: Pick<SessionContent, 'guard' | 'laneNumber'>;
}) {
  if (session.laneNumber === null) return null;
  return (
    <Row>
      <LaneBadge laneNumber={session.laneNumber} />
      <Text variant="headline">{session.guard.fullName}</Text>
    </Row>
  );
}
