import { useLayoutEffect } from 'react';
import { msg } from '@lingui/core/macro';

import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB } from '~/editor/controls/standardTabs';
import TextControl from '~/editor/controls/TextControl';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { selectSelectedPhotoIndex } from '~/editor/session/photoSelectors';

import { findPageIndex, listArchiveMonths } from './archiveMonths';
import ArchivePhotoControls from './ArchivePhotoControls';

const TABS = [
    { ...PHOTOS_TAB, title: msg`Photos`, icon: 'image-multiple-outline', content: <ArchivePhotoControls /> },
    CROP_TAB,
    {
        id: 'title',
        title: msg`Title`,
        icon: 'format-text',
        content: <TextControl name="title" placeholder={msg`Shown on every card`} />,
    },
];

function selectSelectionPageIndex(state) {
    return findPageIndex(state.photos, selectSelectedPhotoIndex(state));
}

// Selects the first photo without a date, and the next one when that has been dated.
function useUndatedPhotoSelection() {
    const { session } = useEditor();
    const undatedIndex = useEditorState(state => state.photos.findIndex(photo => !photo.capturedOn));

    useLayoutEffect(() => {
        if (undatedIndex !== -1) {
            session.updateView({ selectedPhotoIndex: undatedIndex });
        }
    }, [session, undatedIndex]);
}

// Keeps the selected photo on screen: the page follows the selection, and turning the page selects its cover.
function useSelectionOnPage() {
    const { session, selectPageIndex } = useEditor();
    const selectionPageIndex = useEditorState(selectSelectionPageIndex);
    const shownPageIndex = useEditorState(selectPageIndex);

    useLayoutEffect(() => {
        session.updateView({ pageIndex: selectSelectionPageIndex(session.getState()) });
    }, [session, selectionPageIndex]);

    useLayoutEffect(() => {
        const state = session.getState();
        const pageIndex = selectPageIndex(state);
        if (pageIndex !== selectSelectionPageIndex(state)) {
            session.updateView({ selectedPhotoIndex: listArchiveMonths(state.photos)[pageIndex].coverIndex });
        }
    }, [session, selectPageIndex, shownPageIndex]);
}

/** The controls of Glass Archive. */
export default function GlassArchiveControls() {
    useUndatedPhotoSelection();
    useSelectionOnPage();

    return <ControlTabs tabs={TABS} />;
}
