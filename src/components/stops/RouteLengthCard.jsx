import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {Button} from '../buttons/Button';
import {Card} from '../cards/Card';
import {Notice} from '../feedback/Notice';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';

/** `savedM` is the result of the last `onOptimize`, or null if the order has changed since. */
export function RouteLengthCard({distanceM, savedM, onOptimize, undoAction}) {
  const {t} = useTranslation('stops');
  const {formatDistance} = useFormatters();
  return (
    <Card>
      <Row gap="md" isWrapping>
        <View style={styles.length}>
          <AppText variant="section">{formatDistance(distanceM)}</AppText>
          <AppText variant="detail" color="textSecondary">
            {t('order.straightLine')}
          </AppText>
        </View>
        <Button
          variant="outline"
          isCompact
          icon="auto-fix"
          label={t('order.optimize')}
          onPress={onOptimize}
          style={styles.button}
        />
      </Row>
      {savedM > 0 && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={t('order.saved', {distance: formatDistance(savedM)})}
          action={undoAction}
        />
      )}
      {savedM === 0 && (
        <Notice
          icon="check-circle-outline"
          message={t('order.alreadyShortest')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  length: {flexGrow: 1, maxWidth: '100%'},
  button: {flexGrow: 1, flexShrink: 1},
});
