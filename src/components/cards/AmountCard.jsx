import {View} from 'react-native';
import {getReferenceNumber} from '../../domain/referenceNumber';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {NotSyncedMark} from '../badges/NotSyncedMark';
import {Row} from '../layout/Row';
import {AmountText} from '../text/AmountText';
import {AppText} from '../text/AppText';
import {Card} from './Card';

/** Heads the detail screen of an order or a payment. */
export function AmountCard({entity, record, amount, isVoid, chip, caption}) {
  const isPending = useIsRecordPending(entity, record.id);
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText variant="label" color="textSecondary" selectable>
          #{getReferenceNumber(record)}
        </AppText>
        {chip}
      </Row>
      <View>
        <AmountText variant="display" amount={amount} isVoid={isVoid} />
        <AppText color="textSecondary">{caption}</AppText>
        {isPending && <NotSyncedMark />}
      </View>
    </Card>
  );
}
