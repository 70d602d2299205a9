import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button, ButtonRow, Notice, ReasonSheet} from '../../components';
import {ROUTES} from '../../constants/routes';
import {
  canCorrectPayment,
  canVoidPayment,
  isPaymentCounted,
} from '../../domain/payments';
import {useFormatters} from '../../hooks/useFormatters';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {useToday} from '../../hooks/useToday';
import {voidPayment} from '../../store/commands/payment';
import {selectCurrentUser} from '../../store/selectors/session';

export function PaymentActions({payment}) {
  const {t} = useTranslation('payments');
  const navigation = useNavigation();
  const user = useSelector(selectCurrentUser);
  const today = useToday();

  if (!canVoidPayment(payment, user, today)) {
    return (
      isPaymentCounted(payment) && (
        <Notice icon="lock-outline" message={t('errors.voidPeriodEnded')} />
      )
    );
  }
  return (
    <ButtonRow>
      {canCorrectPayment(payment, user) && (
        <Button
          variant="outline"
          label={t('correction.action')}
          onPress={() =>
            navigation.navigate(ROUTES.paymentCorrection, {
              paymentId: payment.id,
            })
          }
        />
      )}
      <VoidButton payment={payment} />
    </ButtonRow>
  );
}

function VoidButton({payment}) {
  const {t} = useTranslation('payments');
  const {formatMoney} = useFormatters();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();

  async function confirmVoid(reason) {
    await dispatch(voidPayment(payment.id, reason));
    showSnackbar(t('void.success'));
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('void.action')}
        onPress={sheet.open}
      />
      <ReasonSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('void.title', {amount: formatMoney(payment.amount)})}
        message={t('void.message')}
        label={t('common:fields.reason')}
        confirmLabel={t('void.action')}
        isDestructive
        onConfirm={confirmVoid}
      />
    </>
  );
}
