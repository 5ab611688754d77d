import { msg } from '@lingui/core/macro';

import { ROUTES } from '~/navigation/routes';

export const LIVE_PHOTO_SCREENS = [
    {
        name: ROUTES.livePhoto,
        getComponent: () => require('./LivePhoto').default,
        // The swipe back would take drags of the start handle, which lies at the screen's edge.
        options: { title: msg`Live Photo`, gestureEnabled: false },
    },
];
