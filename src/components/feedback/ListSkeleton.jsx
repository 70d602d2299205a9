import {StyleSheet} from 'react-native';
import {sizes} from '../../theme/metrics';
import {ListCard} from '../cards/ListCard';
import {Column} from '../layout/Column';
import {Row} from '../layout/Row';
import {Skeleton} from './Skeleton';
import {SkeletonGroup} from './SkeletonGroup';

export function ListSkeleton({rowCount = 5}) {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({length: rowCount}, (_, index) => (
          <Row key={index} gap="md">
            <Skeleton
              width={sizes.disc}
              height={sizes.disc}
              radius={sizes.disc / 2}
            />
            <Column gap="sm" style={styles.lines}>
              <Skeleton width="65%" />
              <Skeleton width="40%" height={10} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  lines: {flex: 1},
});
