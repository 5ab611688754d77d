import TextControl from '~/editor/controls/TextControl';
import { useEditorState } from '~/editor/session/editorContext';

import { COVER_TITLE_FIELD } from '../calendarChecks';
import { getStartDate } from '../calendarPage';
import { formatYearRange } from '../calendarText';

/** The cover's title. Its placeholder is what a blank title prints. */
export default function CoverTitleControl() {
    const placeholder = useEditorState(({ params }) => formatYearRange(getStartDate(params)));

    return <TextControl name="coverTitle" field={COVER_TITLE_FIELD} placeholder={placeholder} />;
}
