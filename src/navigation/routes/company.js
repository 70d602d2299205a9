import {ADMIN_ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {CompanyFormScreen} from '../../screens/company/CompanyFormScreen';
import {
  CompanyScreen,
  useCompanyCaption,
} from '../../screens/company/CompanyScreen';
import {WorkScheduleScreen} from '../../screens/company/WorkScheduleScreen';

export const companyRoutes = [
  {
    name: ROUTES.company,
    getComponent: () => CompanyScreen,
    path: 'company',
    roles: ADMIN_ROLES,
    tile: {
      labelKey: 'company:title',
      icon: 'cog-outline',
      tone: 'neutral',
      useCaption: useCompanyCaption,
    },
  },
  {
    name: ROUTES.companyForm,
    getComponent: () => CompanyFormScreen,
    path: 'company/edit',
    roles: ADMIN_ROLES,
  },
  {
    name: ROUTES.workSchedule,
    getComponent: () => WorkScheduleScreen,
    path: 'company/schedule',
    roles: ADMIN_ROLES,
  },
];
