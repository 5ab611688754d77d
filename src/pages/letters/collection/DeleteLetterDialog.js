import { useLingui } from '@lingui/react/macro';
import { useSelector } from 'react-redux';

import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { RETENTION_DAYS } from '~/storage/purgeScheduleRecord';
import { selectUser } from '~/store/reducers/account';

import { KEPT_COPY_WARNING } from '../deliveryMessages';
import { getDisplayTitle, getSenderName } from '../letterLabels';

/** Asks before a delete that Undo cannot revert: one that ends a link, or with `isPermanent`, one on a full disk. */
export default function DeleteLetterDialog({ letter, isPermanent, onConfirm, onDismiss }) {
    const { t } = useLingui();
    const isOwner = useSelector(selectUser)?.uid === letter.ownerId;
    const title = getDisplayTitle(letter);
    const senderName = getSenderName(letter);
    const linkWarning = isOwner
        ? t`Its link will stop working too, even if you restore the letter.`
        : t`Its link keeps working until you sign in as ${senderName}.`;
    const paragraphs = isPermanent
        ? [t`Your phone is out of storage, so “${title}” can’t be moved to Recently Deleted.`]
        : [
              t`“${title}” will be kept in Recently Deleted for ${RETENTION_DAYS} days. ${linkWarning}`,
              letter.canKeep && t(KEPT_COPY_WARNING),
          ];

    return (
        <ConfirmDialog
            title={isPermanent ? t`Delete it for good?` : t`Delete this letter?`}
            message={paragraphs.filter(Boolean).join('\n\n')}
            confirmLabel={isPermanent ? t`Delete for good` : t`Delete`}
            onConfirm={onConfirm}
            onDismiss={onDismiss}
        />
    );
}
