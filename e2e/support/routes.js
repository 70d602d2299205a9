import {CITY_CENTER} from '../../dev/streetGrid';
import {createClient} from './visits';

/** Creates three clients 1, 2 and 3 times 1,112 m north of where phones start. */
export async function createRouteClients(company) {
  const [near, middle, far] = await Promise.all(
    ['Near Deli', 'Middle Café', 'Far Grocers'].map((name, index) =>
      createClient(company, {name, lat: CITY_CENTER.lat + 0.01 * (index + 1)}),
    ),
  );
  return {near, middle, far};
}
