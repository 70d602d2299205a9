import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {selectFailedCount} from '../../store/selectors/queue';
import {Notice} from '../feedback/Notice';

export function FailedItemsBanner() {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const failedCount = useSelector(selectFailedCount);

  if (failedCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      title={t('failedBanner.title', {count: failedCount})}
      message={t('failedBanner.message')}
      onPress={() => navigation.navigate(ROUTES.sync)}
    />
  );
}
