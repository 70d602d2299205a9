import {ROUTES} from '../../constants/routes';
import {CompanySetupScreen} from '../../screens/auth/CompanySetupScreen';
import {CreateCompanyScreen} from '../../screens/auth/CreateCompanyScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {VerifyCodeScreen} from '../../screens/auth/VerifyCodeScreen';
import {WelcomeScreen} from '../../screens/auth/WelcomeScreen';

export const authRoutes = [
  {name: ROUTES.welcome, getComponent: () => WelcomeScreen, path: 'welcome'},
  {name: ROUTES.signIn, getComponent: () => SignInScreen, path: 'sign-in'},
  {name: ROUTES.verifyCode, getComponent: () => VerifyCodeScreen},
];

export const onboardingRoutes = [
  {
    name: ROUTES.companySetup,
    getComponent: () => CompanySetupScreen,
    path: 'setup',
  },
  {name: ROUTES.createCompany, getComponent: () => CreateCompanyScreen},
];
