import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

/** The routes of a signed-out device. The first one opens at launch. */
export const authRoutes = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
  { name: 'SignUp', component: SignUpScreen, path: 'sign-up' },
  { name: 'ResetPassword', component: ResetPasswordScreen, path: 'reset-password' },
];
