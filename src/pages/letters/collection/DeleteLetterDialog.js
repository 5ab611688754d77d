import { useSelector } from 'react-redux';

import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { RETENTION_DAYS } from '~/storage/purgeScheduleRecord';
import { selectUser } from '~/store/reducers/account';

import { KEPT_COPY_WARNING } from '../deliveryMessages';
import { getDisplayTitle, getSenderName } from '../letterLabels';

/** Asks before a delete that Undo cannot take back: one that ends a link, or with `isPermanent`, one on a full disk. */
export default function DeleteLetterDialog({ letter, isPermanent, onConfirm, onDismiss }) {
    const isOwner = useSelector(selectUser)?.uid === letter.ownerId;
    const title = getDisplayTitle(letter);
    const linkWarning = isOwner
        ? 'Its link will stop working too, even if you restore the letter.'
        : `Its link keeps working until you sign in as ${getSenderName(letter)}.`;
    const sentences = isPermanent
        ? [`Your phone is out of storage, so “${title}” can’t be moved to Recently Deleted.`]
        : [
              `“${title}” will be kept in Recently Deleted for ${RETENTION_DAYS} days.`,
              linkWarning,
              letter.canKeep && KEPT_COPY_WARNING,
          ];

    return (
        <ConfirmDialog
            title={isPermanent ? 'Delete it for good?' : 'Delete this letter?'}
            message={sentences.filter(Boolean).join(' ')}
            confirmLabel={isPermanent ? 'Delete for good' : 'Delete'}
            onConfirm={onConfirm}
            onDismiss={onDismiss}
        />
    );
}
