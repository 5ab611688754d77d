import { LOCK_ERROR_MESSAGES } from '~/components/lock/useLockAction';
import { MAX_BACKUP_SIZE_MB } from '~/storage/letterBackup';

export const BACKUP_ERROR_MESSAGES = {
    ...LOCK_ERROR_MESSAGES,
    'not-a-backup': 'That file isn’t a Deckle letter backup. Nothing was changed.',
    'backup-damaged': 'That backup is damaged or incomplete. Nothing was changed.',
    'backup-empty': 'That backup holds no letters that can be read. Nothing was changed.',
    'backup-too-new': 'That backup needs a newer version of Deckle. Update the app, then try again.',
    'file-too-large': `That file is over ${MAX_BACKUP_SIZE_MB} MB, so it isn’t a Deckle letter backup.`,
    'backup-too-large': `Your letters take more than the ${MAX_BACKUP_SIZE_MB} MB that a backup can hold.`,
};
