import { ROUTES } from '~/navigation/routes';

import SignIn from './SignIn';

export const ACCOUNT_SCREENS = [{ name: ROUTES.signIn, component: SignIn, options: { title: 'Account' } }];
