import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Notice} from '../../components';
import {hasPin} from '../../domain/client';
import {getCheckInPosition} from '../../domain/visit';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useSnackbar} from '../../hooks/useSnackbar';
import {updateClient} from '../../store/commands/client';

/** Lets a supervisor pin an imported client at the position of `visit`. */
export function MissingPinNotice({visit, client}) {
  const {t} = useTranslation('visits');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const isSupervisor = useIsSupervisor();
  const position = getCheckInPosition(visit);
  const {run: setPin} = useAsyncAction(async () => {
    await dispatch(updateClient(client, position));
    showSnackbar(t('missingPin.success'));
  });

  if (!isSupervisor || !position || !client || hasPin(client)) {
    return null;
  }
  return (
    <Notice
      icon="map-marker-plus-outline"
      message={t('missingPin.message')}
      action={{label: t('missingPin.action'), onPress: setPin}}
    />
  );
}
