import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../theme/metrics';
import {Card} from '../cards/Card';
import {Row} from '../layout/Row';
import {Skeleton} from './Skeleton';

export function StatRowSkeleton({cardCount}) {
  return (
    <Row gap="md">
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton
            width={sizes.disc}
            height={sizes.disc}
            radius={sizes.disc / 2}
          />
          <Skeleton width="55%" height={20} />
          <Skeleton width="80%" />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, padding: spacing.md},
});
