import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSnackbar} from '../../hooks/useSnackbar';
import {acknowledgeOrders} from '../../store/commands/order';

export function AcknowledgeButton({orderIds}) {
  const {t} = useTranslation('orders');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const count = orderIds.length;
  const {run, isRunning} = useAsyncAction(async () => {
    await dispatch(acknowledgeOrders(orderIds));
    showSnackbar(t('review.acknowledged', {count}));
  });

  return (
    <Button
      label={
        count > 0 ? t('review.acknowledge', {count}) : t('review.selectOrders')
      }
      isDisabled={count === 0}
      isLoading={isRunning}
      onPress={run}
    />
  );
}
