import { t } from '@lingui/core/macro';

/** Returns the `{ toLine, fromLine, paletteId }` that createAddressLabel takes, in the app's language. */
export function formatAddress({ to, from, paletteId }) {
    return { toLine: to && t`To ${to}`, fromLine: from && t({ message: `From ${from}`, context: 'envelope' }), paletteId };
}
