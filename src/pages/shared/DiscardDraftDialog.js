import ConfirmDialog from '~/components/overlays/ConfirmDialog';

/** Asks before an unfinished edit is discarded. */
export default function DiscardDraftDialog({ onConfirm, onDismiss }) {
    return (
        <ConfirmDialog
            title="Discard this edit?"
            message="Your changes will be lost. This can’t be undone."
            confirmLabel="Discard"
            onConfirm={onConfirm}
            onDismiss={onDismiss}
        />
    );
}
