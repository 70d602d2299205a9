import {Card, ListSkeleton, Skeleton} from '../../components';
import {SkeletonGroup} from '../../components/feedback/SkeletonGroup';
import {StatRowSkeleton} from '../../components/feedback/StatRowSkeleton';

export function DashboardSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Card>
          <Skeleton width="35%" height={24} />
          <Skeleton height={10} />
          <Skeleton width="75%" height={24} />
        </Card>
        <StatRowSkeleton cardCount={3} />
        <Skeleton width="40%" height={24} />
      </SkeletonGroup>
      <ListSkeleton rowCount={3} />
    </>
  );
}
