import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {NewOrderButton, NewPaymentButton} from '../clients/salesButtons';

/**
 * What the user can do during their open visit. With `replacesScreen`, an action
 * replaces the current screen, so that the stack does not grow with each record.
 */
export function OpenVisitActions({visit, isCompact, replacesScreen}) {
  const {t} = useTranslation('visits');
  const navigation = useNavigation();
  const openScreen = replacesScreen ? navigation.replace : navigation.navigate;
  const salesProps = {clientId: visit.clientId, isCompact, replacesScreen};
  return (
    <ButtonRow>
      <NewOrderButton {...salesProps} />
      <NewPaymentButton {...salesProps} />
      <Button
        isCompact={isCompact}
        label={t('checkOut.title')}
        onPress={() => openScreen(ROUTES.checkOut, {visitId: visit.id})}
      />
    </ButtonRow>
  );
}
