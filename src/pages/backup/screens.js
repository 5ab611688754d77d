import { msg } from '@lingui/core/macro';

import { ROUTES } from '~/navigation/routes';

export const BACKUP_SCREENS = [
    {
        name: ROUTES.letterBackup,
        getComponent: () => require('./LetterBackup').default,
        options: { title: msg`Letter backup` },
    },
];
