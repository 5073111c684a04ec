import { SignInScreen } from './SignInScreen';

/** The routes of a signed-out device. The first one opens at launch. */
export const authRoutes = [{ name: 'SignIn', component: SignInScreen, path: 'sign-in' }];
