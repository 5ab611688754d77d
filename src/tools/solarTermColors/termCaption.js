import { msg } from '@lingui/core/macro';

import { getSolarTermDates, getSolarTermDatesInYear, getSolarTermLongitude } from '~/color/solarTerms';
import { formatDateRange } from '~/global/dates';
import { getI18n } from '~/global/locale';

/** Returns the line above a term's name. A stored card that `hasLegacyCaption` keeps the line that it was exported with. */
export function getTermCaption({ termIndex, referenceDate, hasLegacyCaption, locale }) {
    const getDates = hasLegacyCaption ? getSolarTermDatesInYear : getSolarTermDates;
    const { firstDate, lastDate } = getDates(termIndex, referenceDate);
    const dates = formatDateRange(locale, firstDate, lastDate);
    const degrees = getSolarTermLongitude(termIndex);
    return getI18n(locale)._(
        hasLegacyCaption ? msg`${dates} · Sun at ${degrees}°` : msg`${dates} in China · Sun at ${degrees}°`,
    );
}
