import { View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Column, Row, Skeleton } from '@/components/atoms';

import { ListCard } from './ListCard';

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <View accessible aria-label="Loading" role="progressbar">
      <ListCard>
        {Array.from({ length: rowCount }, (_row, index) => (
          <Row key={index} style={{ paddingVertical: spacing.gap }}>
            <Skeleton height={40} width={40} />
            <Column fill gap={spacing.small}>
              <Skeleton height={13} width="55%" />
              <Skeleton height={11} width="80%" />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}
