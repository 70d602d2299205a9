import {useNavigation, useRoute} from '@react-navigation/native';
import {useIsSupervisor} from './useIsSupervisor';

/**
 * The selected tab of a Mine and Team list. It is the route's `scope` param, so
 * that another screen or a link can set it. An employee's is always `mine`.
 */
export function useScope() {
  const navigation = useNavigation();
  const {params} = useRoute();
  const isTeam = useIsSupervisor() && params?.scope !== 'mine';

  return {
    scope: isTeam ? 'team' : 'mine',
    setScope: scope => navigation.setParams({scope}),
  };
}
