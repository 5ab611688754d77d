import { ROUTES } from '~/navigation/routes';

import DeleteAccount from './DeleteAccount';
import SignIn from './SignIn';
import Support from './Support';

export const ACCOUNT_SCREENS = [
    { name: ROUTES.signIn, component: SignIn, options: { title: 'Account' } },
    { name: ROUTES.support, component: Support, options: { title: 'Support us' } },
    { name: ROUTES.deleteAccount, component: DeleteAccount, options: { title: 'Delete account' } },
];
