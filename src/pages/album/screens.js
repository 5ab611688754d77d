import { msg } from '@lingui/core/macro';

import { ROUTES } from '~/navigation/routes';

export const ALBUM_SCREENS = [
    { name: ROUTES.album, getComponent: () => require('./Album').default, options: { title: msg`Album` } },
    { name: ROUTES.creationViewer, getComponent: () => require('./CreationViewer').default, options: { title: '' } },
];
