import {getActionFromState} from '@react-navigation/native';
import {Linking} from 'react-native';
import {ROUTES} from '../constants/routes';
import {getTabRoutes} from './menus';

const PREFIXES = ['fieldstride://'];

let isLaunchLinkConsumed = false;

/** Returns the launch link once, so that a later sign-in or recovery starts on Home. */
function consumeLaunchLink() {
  if (isLaunchLinkConsumed) {
    return null;
  }
  isLaunchLinkConsumed = true;
  return Linking.getInitialURL();
}

/** Android can mount the app again in the same process, for a new activity with its own link. */
export function resetLaunchLink() {
  isLaunchLinkConsumed = false;
}

/**
 * A link pushes its screen. Navigating would give new params to an open screen of
 * the same name, whose form would then save its values to another record.
 */
function getLinkAction(state, config) {
  const action = getActionFromState(state, config);
  const isStackLink =
    action?.type === 'NAVIGATE' && action.payload.name !== ROUTES.tabs;
  return isStackLink ? {...action, type: 'PUSH'} : action;
}

function getPathsByName(routes) {
  return Object.fromEntries(
    routes.filter(route => route.path).map(route => [route.name, route.path]),
  );
}

/** Leaves the launch link for the signed-in screens. */
export function createSignedOutLinking(routes) {
  return {
    prefixes: PREFIXES,
    getInitialURL: () => null,
    config: {initialRouteName: routes[0].name, screens: getPathsByName(routes)},
  };
}

/** A link selects the role's tab if it has one, and otherwise opens over the tabs. */
export function createSignedInLinking(routes, role) {
  const tabRoutes = getTabRoutes(routes, role);
  const stackRoutes = routes.filter(route => !tabRoutes.includes(route));
  return {
    prefixes: PREFIXES,
    getInitialURL: consumeLaunchLink,
    getActionFromState: getLinkAction,
    config: {
      initialRouteName: ROUTES.tabs,
      screens: {
        [ROUTES.tabs]: {screens: getPathsByName(tabRoutes)},
        ...getPathsByName(stackRoutes),
      },
    },
  };
}
