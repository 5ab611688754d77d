import { ROUTES } from '~/navigation/routes';

import LogViewer from './LogViewer';
import PrivacyPolicy from './PrivacyPolicy';
import Settings from './Settings';

export const SETTINGS_SCREENS = [
    { name: ROUTES.settings, component: Settings, options: { title: 'Settings' } },
    { name: ROUTES.privacyPolicy, component: PrivacyPolicy, options: { title: 'Privacy policy' } },
    { name: ROUTES.logViewer, component: LogViewer, options: { title: 'App log' } },
    // getComponent defers building the list of several hundred packages until the screen opens.
    { name: ROUTES.notices, getComponent: () => require('./Notices').default, options: { title: 'Open-source notices' } },
];
