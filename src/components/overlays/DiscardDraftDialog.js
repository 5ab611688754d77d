import { useLingui } from '@lingui/react/macro';

import ConfirmDialog from './ConfirmDialog';

/** Asks before an editor draft is discarded. */
export default function DiscardDraftDialog({ onConfirm, onDismiss }) {
    const { t } = useLingui();
    return (
        <ConfirmDialog
            title={t`Discard this edit?`}
            message={t`Your changes will be lost. This can’t be undone.`}
            confirmLabel={t`Discard`}
            onConfirm={onConfirm}
            onDismiss={onDismiss}
        />
    );
}
