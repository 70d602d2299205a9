import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  EmptyState,
  FormScreen,
  ListCard,
  Screen,
  TextField,
} from '../../components';
import {OpenVisitRow} from '../../components/visits/OpenVisitRow';
import {ROUTES} from '../../constants/routes';
import {checkOutSchema} from '../../domain/validation/visit';
import {useOpenVisit} from '../../hooks/useVisits';
import {checkOut} from '../../store/commands/visit';

const INITIAL_VALUES = {outcomeNote: ''};

/** Leads to the visit's detail, or with `resumesCheckIn` back to the blocked check-in. */
export function CheckOutScreen({navigation, route}) {
  const {visitId, resumesCheckIn} = route.params;
  const {t} = useTranslation('visits');
  const dispatch = useDispatch();
  // Read once: if the day auto-ends while the user types, the outcome is still saved.
  const [visit] = useState(useOpenVisit());

  if (visit?.id !== visitId) {
    return (
      <Screen title={t('checkOut.title')} background="card" layout="fill">
        <EmptyState
          icon="store-marker-outline"
          badgeIcon="check"
          badgeTone="success"
          title={t('checkOut.closedTitle')}
          message={t('checkOut.closedMessage')}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('checkOut.title')}
      initialValues={INITIAL_VALUES}
      validationSchema={checkOutSchema}
      onSubmit={({outcomeNote}) => dispatch(checkOut(visit, outcomeNote))}
      onSuccess={() =>
        resumesCheckIn
          ? navigation.goBack()
          : navigation.popTo(ROUTES.visitDetail, {visitId})
      }
      submitLabel={t('checkOut.title')}
      successMessage={t('checkOut.success')}>
      <ListCard>
        <OpenVisitRow visit={visit} onPress={null} />
      </ListCard>
      <TextField
        name="outcomeNote"
        label={t('outcome')}
        placeholder={t('checkOut.outcomePlaceholder')}
        hint={t('checkOut.outcomeHint')}
        isOptional
        isMultiline
      />
    </FormScreen>
  );
}
