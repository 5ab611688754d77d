import { msg } from '@lingui/core/macro';

import { ROUTES } from '~/navigation/routes';

export const ACCOUNT_SCREENS = [
    { name: ROUTES.signIn, getComponent: () => require('./SignIn').default, options: { title: msg`Account` } },
    { name: ROUTES.support, getComponent: () => require('./Support').default, options: { title: msg`Support us` } },
    {
        name: ROUTES.deleteAccount,
        getComponent: () => require('./DeleteAccount').default,
        options: { title: msg`Delete account` },
    },
];
