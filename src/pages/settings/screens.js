import { ROUTES } from '~/navigation/routes';

export const SETTINGS_SCREENS = [
    { name: ROUTES.settings, getComponent: () => require('./Settings').default, options: { title: 'Settings' } },
    {
        name: ROUTES.privacyPolicy,
        getComponent: () => require('./PrivacyPolicy').default,
        options: { title: 'Privacy policy' },
    },
    { name: ROUTES.logViewer, getComponent: () => require('./LogViewer').default, options: { title: 'App log' } },
    { name: ROUTES.notices, getComponent: () => require('./Notices').default, options: { title: 'Open-source notices' } },
];
