import {ADMIN_ROLES, SUPERVISOR_ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {ExportScreen} from '../../screens/export/ExportScreen';
import {
  ClientImportScreen,
  ProductImportScreen,
  UserImportScreen,
} from '../../screens/import/ImportScreen';

export const spreadsheetRoutes = [
  {
    name: ROUTES.clientImport,
    getComponent: () => ClientImportScreen,
    path: 'import/clients',
    roles: SUPERVISOR_ROLES,
  },
  {
    name: ROUTES.productImport,
    getComponent: () => ProductImportScreen,
    path: 'import/products',
    roles: SUPERVISOR_ROLES,
  },
  {
    name: ROUTES.userImport,
    getComponent: () => UserImportScreen,
    path: 'import/users',
    roles: ADMIN_ROLES,
  },
  {name: ROUTES.export, getComponent: () => ExportScreen, path: 'export'},
];
