import {ROUTES} from '../../../src/constants/routes';
import {SCREENS} from '.';

it('has a scene for every route except the tab navigator', () => {
  const missingNames = Object.keys(ROUTES).filter(name => !SCREENS[name]);

  expect(missingNames).toEqual(['tabs']);
});
