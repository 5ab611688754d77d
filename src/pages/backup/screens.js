import { ROUTES } from '~/navigation/routes';

export const BACKUP_SCREENS = [
    {
        name: ROUTES.letterBackup,
        getComponent: () => require('./LetterBackup').default,
        options: { title: 'Letter backup' },
    },
];
