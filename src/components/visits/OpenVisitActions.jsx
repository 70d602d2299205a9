import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {NewOrderButton, NewPaymentButton} from '../clients/salesButtons';

/** What the user can do during their open visit. */
export function OpenVisitActions({visit, isCompact}) {
  const {t} = useTranslation('visits');
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <NewOrderButton clientId={visit.clientId} isCompact={isCompact} />
      <NewPaymentButton clientId={visit.clientId} isCompact={isCompact} />
      <Button
        isCompact={isCompact}
        label={t('checkOut.title')}
        onPress={() =>
          navigation.navigate(ROUTES.checkOut, {visitId: visit.id})
        }
      />
    </ButtonRow>
  );
}
