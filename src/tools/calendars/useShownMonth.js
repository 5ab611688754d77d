import { useEditor, useEditorState } from '~/components/editor/editorContext';

import { getCalendarPage } from './calendarPage';

/** Returns the `monthIndex` that the preview shows, and `showMonth(monthIndex, photos?)`, which is one undo step. */
export function useShownMonth() {
    const { session, selectArtwork, selectPageIndex } = useEditor();
    const shownMonthIndex = useEditorState(
        state => getCalendarPage({ ...selectArtwork(state), pageIndex: selectPageIndex(state) }).monthIndex,
    );

    function showMonth(monthIndex, photos) {
        session.updateDocument({ photos, params: { monthIndex } });
        session.updateView({ pageIndex: monthIndex });
    }

    return { monthIndex: shownMonthIndex, showMonth };
}
