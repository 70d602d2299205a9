import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {useImportActions} from '../../hooks/useImportActions';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {EmptyState} from '../feedback/EmptyState';

/** `onNavigate` is called before another screen opens, so that a sheet can close. */
export function NoClientsState({onNavigate}) {
  const {t} = useTranslation('clients');
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  const {emptyStateAction} = useImportActions(ROUTES.clientImport, {
    onNavigate,
  });
  const audience = isSupervisor ? 'supervisor' : 'employee';

  function openClientForm() {
    onNavigate?.();
    navigation.navigate(ROUTES.clientForm);
  }

  return (
    <EmptyState
      icon="storefront-outline"
      title={t(`empty.${audience}.title`)}
      message={t(`empty.${audience}.message`)}
      action={
        isSupervisor && {label: t('add'), icon: 'plus', onPress: openClientForm}
      }
      secondaryAction={isSupervisor && emptyStateAction}
    />
  );
}
