import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {MapCard, Notice} from '../../components';
import {createClientMarker} from '../../components/clients/mapMarkers';
import {ROUTES} from '../../constants/routes';
import {hasPin} from '../../domain/client';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';

const MAP_HEIGHT = 160;

export function ClientPinCard({client}) {
  const {t} = useTranslation('clients');
  const {colors} = useAppTheme();
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  const markers = useMemo(
    () => [createClientMarker(client, colors.primary)],
    [client, colors.primary],
  );

  if (hasPin(client)) {
    return (
      <MapCard height={MAP_HEIGHT} markers={markers} fitCoordinates={markers} />
    );
  }
  return (
    <Notice
      icon="map-marker-off-outline"
      title={t('detail.noPinTitle')}
      message={t('detail.noPinMessage')}
      action={
        isSupervisor && {
          label: t('detail.placePin'),
          onPress: () =>
            navigation.navigate(ROUTES.clientForm, {clientId: client.id}),
        }
      }
    />
  );
}
