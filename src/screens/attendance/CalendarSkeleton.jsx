import {Row, Skeleton} from '../../components';
import {SkeletonGroup} from '../../components/feedback/SkeletonGroup';
import {ISO_WEEKDAYS} from '../../domain/time';

// As high as five weeks with their header and totals.
const ROW_COUNT = 6;

export function CalendarSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <Row key={index} gap="none" justify="space-around">
          {ISO_WEEKDAYS.map(weekday => (
            <Skeleton key={weekday} width="12%" height={40} />
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}
