import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {useSyncSummary} from '../../hooks/useSyncSummary';
import {StatusChip} from '../badges/StatusChip';

export function SyncChip() {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const summary = useSyncSummary();

  return (
    <StatusChip
      {...summary}
      accessibilityLabel={t('summary.accessibilityLabel', {
        status: summary.label,
      })}
      onPress={() => navigation.navigate(ROUTES.sync)}
    />
  );
}
