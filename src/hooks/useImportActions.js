import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

/** Returns the actions that open the import `routeName` from a list's header and from its empty state. */
export function useImportActions(routeName, {onNavigate} = {}) {
  const {t} = useTranslation('imports');
  const navigation = useNavigation();

  function onPress() {
    onNavigate?.();
    navigation.navigate(routeName);
  }

  return {
    headerAction: {label: t('open'), onPress},
    emptyStateAction: {
      label: t('openFromEmptyList'),
      icon: 'file-table-outline',
      onPress,
    },
  };
}
