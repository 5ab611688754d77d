import { msg } from '@lingui/core/macro';

import { LOCK_ERROR_MESSAGES } from '~/components/lock/useLockAction';
import { MAX_BACKUP_SIZE_MB } from '~/storage/letterBackup';

export const BACKUP_ERROR_MESSAGES = {
    ...LOCK_ERROR_MESSAGES,
    'not-a-backup': msg`That file isn’t a Deckle letter backup. Nothing was changed.`,
    'backup-damaged': msg`That backup is damaged or incomplete. Nothing was changed.`,
    'backup-empty': msg`That backup holds no letters that can be read. Nothing was changed.`,
    'backup-too-new': msg`That backup needs a newer version of Deckle. Update the app, then try again.`,
    'file-too-large': msg`That file is over ${MAX_BACKUP_SIZE_MB} MB, so it isn’t a Deckle letter backup.`,
    'backup-too-large': msg`Your letters take more than the ${MAX_BACKUP_SIZE_MB} MB that a backup can hold.`,
};
