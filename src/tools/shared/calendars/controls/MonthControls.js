import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import ChoiceControl from '~/editor/controls/ChoiceControl';
import StepperControl from '~/editor/controls/StepperControl';
import { useEditor, useParam } from '~/editor/session/editorContext';
import { getAppLocale } from '~/global/locale';

import { getStartDate } from '../calendarPage';
import { formatMonthName, formatMonthRange } from '../calendarText';
import { MONTH_INDICES } from '../monthPhotos';
import ChipScroller from './ChipScroller';

const YEAR_RANGE = { min: 1900, max: 2200 };
const FIRST_WEEKDAYS = [
    { id: 1, title: msg`Mon` },
    { id: 0, title: msg`Sun` },
    { id: 6, title: msg`Sat` },
];

/** Chooses the calendar's twelve months and its first weekday. */
export default function MonthControls() {
    const { t } = useLingui();
    const { session } = useEditor();
    const startMonthIndex = useParam('startMonthIndex');

    return (
        <>
            <ChipScroller
                label={t`First month`}
                titles={MONTH_INDICES.map(monthIndex => formatMonthName(getAppLocale(), monthIndex, 'LLL'))}
                selectedIndex={startMonthIndex}
                onSelect={monthIndex => session.updateParams({ startMonthIndex: monthIndex })}
            />
            <StepperControl
                name="year"
                label={t`Year`}
                formatValue={year => formatMonthRange(getAppLocale(), getStartDate({ year, startMonthIndex }))}
                {...YEAR_RANGE}
            />
            <ChoiceControl name="firstWeekday" label={t`Week starts`} options={FIRST_WEEKDAYS} />
        </>
    );
}
