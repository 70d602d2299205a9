import {Card, ListSkeleton, Row, Skeleton} from '../../components';
import {SkeletonGroup} from '../../components/feedback/SkeletonGroup';
import {StatRowSkeleton} from '../../components/feedback/StatRowSkeleton';

const BAR_HEIGHTS = [96, 132, 72, 108, 148, 120, 84];

export function ReportSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Card>
          <Skeleton width="50%" />
          <Skeleton width="40%" height={32} />
          <Row gap="none" justify="space-around" align="flex-end">
            {BAR_HEIGHTS.map(height => (
              <Skeleton key={height} width="10%" height={height} />
            ))}
          </Row>
        </Card>
        <StatRowSkeleton cardCount={2} />
      </SkeletonGroup>
      <ListSkeleton rowCount={3} />
    </>
  );
}
