import {useTranslation} from 'react-i18next';
import {DeniedState, Screen} from '../../components';
import {ROUTES} from '../../constants/routes';

export function AccessDeniedScreen({navigation}) {
  const {t} = useTranslation();
  const openHome = () => navigation.popTo(ROUTES.tabs, {screen: ROUTES.home});
  return (
    <Screen layout="fill">
      <DeniedState
        title={t('states.accessDenied.title')}
        message={t('states.accessDenied.message')}
        action={{label: t('actions.goHome'), onPress: openHome}}
      />
    </Screen>
  );
}
