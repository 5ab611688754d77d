import { t } from '@lingui/core/macro';

import { formatDisplayTime } from '~/global/dates';

/** Returns the label of a letter that opens at the ISO time `opensAt`. */
export function formatOpeningTime(opensAt) {
    const openingTime = formatDisplayTime(opensAt);
    return t`Opens ${openingTime}`;
}
