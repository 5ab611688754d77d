import { useLayoutEffect } from 'react';
import { msg } from '@lingui/core/macro';

import { FULL_WIDTH_ZOOM, INITIAL_ZOOM } from '~/components/zoom/zoomGeometry';
import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB } from '~/editor/controls/standardTabs';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import AdjustControls from './editing/AdjustControls';
import DrawControls from './editing/DrawControls';
import { ADJUST_TAB_ID, DRAW_TAB_ID } from './editing/drawingTools';
import FillControls from './FillControls';
import { isTall } from './photoKinds';
import FindControls from './suggestions/FindControls';
import { FIND_TAB_ID } from './suggestions/suggestionSelectors';

const TABS = [
    { id: FIND_TAB_ID, title: msg({ message: 'Find', context: 'mosaic' }), icon: 'auto-fix', content: <FindControls /> },
    {
        id: DRAW_TAB_ID,
        title: msg({ message: 'Draw', context: 'mosaic' }),
        icon: 'selection-drag',
        content: <DrawControls />,
    },
    { id: ADJUST_TAB_ID, title: msg`Adjust`, icon: 'arrow-all', content: <AdjustControls /> },
    {
        id: 'fill',
        title: msg({ message: 'Fill', context: 'mosaic' }),
        icon: 'checkerboard',
        content: <FillControls />,
        shouldFitContent: true,
    },
    CROP_TAB,
    PHOTOS_TAB,
];

// A tall picture opens at its top, as wide as the canvas.
function useInitialZoom() {
    const { session } = useEditor();
    const fileName = useEditorState(state => state.photos[0].fileName);
    const isPhotoTall = useEditorState(state => isTall(state.photos[0]));
    const isCropping = useEditorState(state => state.view.isCropping);

    useLayoutEffect(() => {
        if (!isCropping) {
            session.updateView({ zoom: isPhotoTall ? FULL_WIDTH_ZOOM : INITIAL_ZOOM });
        }
    }, [session, fileName, isPhotoTall, isCropping]);
}

/** The controls of Privacy Mosaic. */
export default function PrivacyMosaicControls() {
    useInitialZoom();

    return <ControlTabs tabs={TABS} />;
}
