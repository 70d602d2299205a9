import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {Button} from '../buttons/Button';

/** Opens a form with the client filled in. */
function SalesButton({
  labelKey,
  routeName,
  clientId,
  isCompact,
  replacesScreen,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openScreen = replacesScreen ? navigation.replace : navigation.navigate;
  return (
    <Button
      variant="outline"
      isCompact={isCompact}
      label={t(labelKey)}
      onPress={() => openScreen(routeName, {clientId})}
    />
  );
}

export const NewOrderButton = props => (
  <SalesButton
    labelKey="orders:order"
    routeName={ROUTES.orderForm}
    {...props}
  />
);

export const NewPaymentButton = props => (
  <SalesButton
    labelKey="payments:payment"
    routeName={ROUTES.paymentForm}
    {...props}
  />
);
