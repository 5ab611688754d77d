import { t } from '@lingui/core/macro';

import { getAppLocale } from '~/global/locale';

import { formatDayAndMonth } from '../calendarText';

/** Describes when a yearly date falls, as in "14 March" or "Lunar month 8, day 15". */
export function describeRecurrence({ calendarSystem, month, day, isLeapMonth }) {
    if (calendarSystem === 'solar') {
        return formatDayAndMonth(getAppLocale(), month - 1, day);
    }
    return isLeapMonth ? t`Lunar leap month ${month}, day ${day}` : t`Lunar month ${month}, day ${day}`;
}
