import { msg } from '@lingui/core/macro';

import { ROUTES } from '~/navigation/routes';

export const SETTINGS_SCREENS = [
    { name: ROUTES.settings, getComponent: () => require('./Settings').default, options: { title: msg`Settings` } },
    {
        name: ROUTES.privacyPolicy,
        getComponent: () => require('./PrivacyPolicy').default,
        options: { title: msg`Privacy policy` },
    },
    { name: ROUTES.logViewer, getComponent: () => require('./LogViewer').default, options: { title: msg`App log` } },
    { name: ROUTES.notices, getComponent: () => require('./Notices').default, options: { title: msg`Open-source notices` } },
];
