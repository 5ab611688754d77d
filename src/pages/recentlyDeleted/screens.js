import { msg } from '@lingui/core/macro';

import { ROUTES } from '~/navigation/routes';

export const RECENTLY_DELETED_SCREENS = [
    {
        name: ROUTES.recentlyDeleted,
        getComponent: () => require('./RecentlyDeleted').default,
        options: { title: msg`Recently Deleted` },
    },
];
