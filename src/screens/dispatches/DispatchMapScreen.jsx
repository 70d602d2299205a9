import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';
import {RecordPlaceholder} from '../../components/feedback/RecordPlaceholder';
import {ROUTES} from '../../constants/routes';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {DispatchMap} from './DispatchMap';

export function DispatchMapScreen({navigation, route}) {
  const {dispatchId} = route.params;
  const {t} = useTranslation('dispatches');
  const query = useRecordQuery('dispatch', dispatchId);

  if (!query.record) {
    return <RecordPlaceholder title={t('map.title')} query={query} />;
  }
  return (
    <Screen title={t('map.title')} layout="fill">
      <DispatchMap
        dispatch={query.record}
        isFullScreen
        onStopPress={seq =>
          navigation.navigate(ROUTES.dispatchStop, {dispatchId, seq})
        }
      />
    </Screen>
  );
}
