import { useLingui } from '@lingui/react/macro';

import StatusMessage from '~/components/status/StatusMessage';

/** Replaces a screen whose letter was deleted while it was open, as by an account deletion that ends late. */
export default function MissingLetter() {
    const { t } = useLingui();
    return (
        <StatusMessage
            icon="email-remove-outline"
            title={t`This letter was deleted`}
            body={t`Go back to see your other letters.`}
        />
    );
}
