import { ROUTES } from '~/navigation/routes';

export const ACCOUNT_SCREENS = [
    { name: ROUTES.signIn, getComponent: () => require('./SignIn').default, options: { title: 'Account' } },
    { name: ROUTES.support, getComponent: () => require('./Support').default, options: { title: 'Support us' } },
    {
        name: ROUTES.deleteAccount,
        getComponent: () => require('./DeleteAccount').default,
        options: { title: 'Delete account' },
    },
];
