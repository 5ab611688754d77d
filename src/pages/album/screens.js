import { ROUTES } from '~/navigation/routes';

import Album from './Album';
import CreationViewer from './CreationViewer';

export const ALBUM_SCREENS = [
    { name: ROUTES.album, component: Album, options: { title: 'Album' } },
    { name: ROUTES.creationViewer, component: CreationViewer, options: { title: '' } },
];
