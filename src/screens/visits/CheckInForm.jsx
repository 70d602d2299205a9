import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {FormScreen, LinkButton, TextField} from '../../components';
import {ClientDistanceMap} from '../../components/clients/ClientDistanceMap';
import {ClientRow} from '../../components/clients/ClientRow';
import {ClientSheet} from '../../components/clients/ClientSheet';
import {PhotoField} from '../../components/photos/PhotoField';
import {ROUTES} from '../../constants/routes';
import {checkInSchema} from '../../domain/validation/visit';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useLiveFix} from '../../hooks/useLiveFix';
import {useSheet} from '../../hooks/useSheet';
import {checkIn} from '../../store/commands/visit';
import {DistanceNotice} from './DistanceNotice';

const INITIAL_VALUES = {selfie: null, note: ''};

export function CheckInForm({visitId, client, onClientChange}) {
  const {t} = useTranslation('visits');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const liveFix = useLiveFix();
  const clientSheet = useSheet();
  // On a small screen the map would push the distance warning out of view.
  const isMapLast = useIsNarrowScreen();

  const map = (
    <ClientDistanceMap
      client={client}
      position={liveFix.fix}
      accuracyM={liveFix.fix?.accuracyM}
      positionLabel={t('checkIn.position')}
    />
  );

  return (
    <FormScreen
      title={t('checkIn.title')}
      initialValues={INITIAL_VALUES}
      validationSchema={checkInSchema}
      onSubmit={values =>
        dispatch(checkIn({id: visitId, clientId: client.id, ...values}))
      }
      onSuccess={() => navigation.replace(ROUTES.visitDetail, {visitId})}
      isSubmitDisabled={!liveFix.fix}
      submitLabel={t('checkIn.title')}
      successMessage={t('checkIn.success')}>
      {!isMapLast && map}
      <ClientRow
        client={client}
        trailing={null}
        control={
          <LinkButton
            label={t('common:actions.change')}
            onPress={clientSheet.open}
          />
        }
      />
      <DistanceNotice client={client} liveFix={liveFix} />
      <PhotoField
        name="selfie"
        kind="selfie"
        deniedMessage={t('checkIn.cameraDenied')}
      />
      <TextField
        name="note"
        label={t('common:fields.note')}
        placeholder={t('checkIn.notePlaceholder')}
        isOptional
      />
      {isMapLast && map}
      <ClientSheet
        isOpen={clientSheet.isOpen}
        onClose={clientSheet.close}
        clientId={client.id}
        onSelect={onClientChange}
      />
    </FormScreen>
  );
}
