import { ROUTES } from '~/navigation/routes';

import LetterBackup from './LetterBackup';

export const BACKUP_SCREENS = [{ name: ROUTES.letterBackup, component: LetterBackup, options: { title: 'Letter backup' } }];
