import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useEditor } from '~/editor/session/editorContext';
import { renderThumbnailUri } from '~/editor/session/renderThumbnailUri';
import { logError } from '~/global/logger';

const THUMBNAIL_EDGE_PX = 320;
// Thumbnails are rendered again only after edits pause, so that they never compete with a drag.
const REFRESH_DELAY_MS = 500;

function selectThumbnailInputs({ photos, params, view }) {
    return { ...params, styleId: null, photos, pageIndex: view.pageIndex };
}

/** Returns a data URI of the open artwork in each of the tool's styles, by style id, as they become ready. */
export function useStyleThumbnails(paramOverrides) {
    const editor = useEditor();
    const [urisByStyleId, setUrisByStyleId] = useState({});

    useEffect(() => {
        const { session, tool } = editor;
        let currentInputs = selectThumbnailInputs(session.getState());
        let refreshTimer;

        async function renderThumbnails(inputs) {
            for (const { id } of tool.styles) {
                const uri = await renderThumbnailUri(editor, THUMBNAIL_EDGE_PX, { ...paramOverrides, styleId: id }).catch(
                    error => logError('renderThumbnail', error),
                );
                if (inputs !== currentInputs) {
                    return;
                }
                setUrisByStyleId(uris => ({ ...uris, [id]: uri }));
            }
        }

        const unsubscribe = session.subscribe(() => {
            const inputs = selectThumbnailInputs(session.getState());
            if (!shallowEqual(inputs, currentInputs)) {
                currentInputs = inputs;
                clearTimeout(refreshTimer);
                refreshTimer = setTimeout(renderThumbnails, REFRESH_DELAY_MS, inputs);
            }
        });
        renderThumbnails(currentInputs);

        return () => {
            currentInputs = null;
            clearTimeout(refreshTimer);
            unsubscribe();
        };
    }, [editor, paramOverrides]);

    return urisByStyleId;
}
