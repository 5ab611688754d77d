import { ROUTES } from '~/navigation/routes';

export const ALBUM_SCREENS = [
    { name: ROUTES.album, getComponent: () => require('./Album').default, options: { title: 'Album' } },
    { name: ROUTES.creationViewer, getComponent: () => require('./CreationViewer').default, options: { title: '' } },
];
