import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {selectFailedCount} from '../../store/selectors/queue';
import {Notice} from '../feedback/Notice';

export function FailedItemsNotice() {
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
      title={t('failedNotice.title', {count: failedCount})}
      message={t('failedNotice.message')}
      onPress={() => navigation.navigate(ROUTES.sync)}
    />
  );
}
