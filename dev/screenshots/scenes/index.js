import {accountScreens} from './account';
import {attendanceScreens} from './attendance';
import {clientScreens} from './clients';
import {companyScreens} from './company';
import {homeScreens} from './home';
import {reportScreens} from './reports';
import {routeScreens} from './routes';
import {salesScreens} from './sales';
import {systemScreens} from './system';
import {taskScreens} from './tasks';
import {teamScreens} from './team';

/**
 * Screens by route name. A screen has `states`, and each state overrides the
 * screen's other fields.
 *
 * @typedef {object} Scene
 * @property {string} [user] A key of `members` in createSceneData.js; absent when signed out.
 * @property {string} [deviceId] Set for a phone other than the one that tracks the user's day.
 * @property {string} [link] A deep link; `{name}` is a key of `linkValues` there.
 * @property {object} [settings] The device's settings; see conditions.js.
 * @property {Function[]} [steps] What the user then does; see steps.js.
 * @property {boolean} [isSubmitted] Submits the form after the steps.
 * @property {boolean} [isScrolledToEnd]
 * @property {string} [topHeading] Scrolls the heading with this English text to the top.
 * @property {boolean} [isIsolated] The steps change stored state, so no other scene uses the phone.
 */
export const SCREENS = {
  ...accountScreens,
  ...attendanceScreens,
  ...clientScreens,
  ...companyScreens,
  ...homeScreens,
  ...reportScreens,
  ...routeScreens,
  ...salesScreens,
  ...systemScreens,
  ...taskScreens,
  ...teamScreens,
};

export const SCENES = Object.entries(SCREENS).flatMap(
  ([screenName, {states, ...defaults}]) =>
    Object.entries(states).map(([stateName, overrides]) => ({
      name: `${screenName}.${stateName}`,
      ...defaults,
      ...overrides,
    })),
);
