import { useCanvasGestures } from '~/editor/canvas/useCanvasGestures';
import { useEditor } from '~/editor/session/editorContext';

import { selectShownPage } from '../calendarPage';
import { findDayAtPoint, getPageLayout } from '../pageLayout';
import { useYearlyDateActions } from './useYearlyDateActions';

/** Starts a new yearly date on the day that is tapped. */
export default function DayTapOverlay() {
    const { tool, session } = useEditor();
    const { openNewDate } = useYearlyDateActions();

    useCanvasGestures({
        onTap(point) {
            const state = session.getState();
            const day = findDayAtPoint(selectShownPage(state), getPageLayout(tool.styles, state.params), point);
            if (day) {
                openNewDate(day.isoDate);
            }
        },
    });

    return null;
}
