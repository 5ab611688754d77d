import { msg } from '@lingui/core/macro';

import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';
import { useEditorState } from '~/editor/session/editorContext';
import { useViewOverride } from '~/editor/session/useViewOverride';

import { selectShownPage } from '../calendarPage';
import YearlyDateControls from '../yearlyDates/YearlyDateControls';
import MonthControls from './MonthControls';
import MonthPhotoControls from './MonthPhotoControls';
import PageControls from './PageControls';

const TABS = [
    { id: 'months', title: msg`Months`, icon: 'calendar-month-outline', content: <MonthControls />, shouldFitContent: true },
    { ...PHOTOS_TAB, title: msg`Photos`, content: <MonthPhotoControls />, shouldFitContent: true },
    { id: 'dates', title: msg`Dates`, icon: 'cake-variant-outline', content: <YearlyDateControls /> },
    { id: 'page', title: msg`Page`, icon: 'printer-outline', content: <PageControls />, shouldFitContent: true },
    CROP_TAB,
    STYLE_TAB,
];

// Launch evaluates every tool's controls, and this sheet would add the form and schema libraries.
function LazyYearlyDateSheet({ yearlyDate }) {
    const { default: YearlyDateSheet } = require('../yearlyDates/YearlyDateSheet');
    return <YearlyDateSheet yearlyDate={yearlyDate} />;
}

/** The controls of Photo Calendar and Glass Calendar. */
export default function CalendarControls() {
    const photoIndex = useEditorState(state => selectShownPage(state).photoIndex);
    const editedDate = useEditorState(state => state.toolView.editedDate);

    // "Hold to compare" shows the selected photo.
    useViewOverride('selectedPhotoIndex', photoIndex);

    return (
        <>
            <ControlTabs tabs={TABS} />
            {editedDate && <LazyYearlyDateSheet key={editedDate.id} yearlyDate={editedDate} />}
        </>
    );
}
