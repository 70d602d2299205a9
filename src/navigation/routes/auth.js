import {ROUTES} from '../../constants/routes';
import {CompanySetupScreen} from '../../screens/auth/CompanySetupScreen';
import {CreateCompanyScreen} from '../../screens/auth/CreateCompanyScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {VerifyCodeScreen} from '../../screens/auth/VerifyCodeScreen';
import {WelcomeScreen} from '../../screens/auth/WelcomeScreen';

export const authRoutes = [
  {name: ROUTES.welcome, component: WelcomeScreen, path: 'welcome'},
  {name: ROUTES.signIn, component: SignInScreen, path: 'sign-in'},
  {name: ROUTES.verifyCode, component: VerifyCodeScreen},
];

export const onboardingRoutes = [
  {name: ROUTES.companySetup, component: CompanySetupScreen, path: 'setup'},
  {name: ROUTES.createCompany, component: CreateCompanyScreen},
];
