import { removeIncompleteItems } from '~/editor/document/openDocument';
import { findExportError } from '~/editor/export/exportChecks';

import { createEditor } from './createEditor';
import { renderThumbnailUri } from './renderThumbnailUri';

/**
 * Resolves with a data URI of the first artwork of `edit`, or with null when none can be shown. A tool that discards its
 * sources shows only an item that is exportable alone, because any other can still be the plain source.
 */
export async function renderDraftThumbnail({ tool, edit, services, screenSize, maxEdgePx }) {
    const document = removeIncompleteItems(tool, edit.document);
    if (document.items.length === 0) {
        return null;
    }
    const editor = createEditor({ tool, edit: { ...edit, document }, services, screenSize });
    try {
        const itemIndex = editor
            .listExportRequests()
            .findIndex(
                ({ item }) =>
                    !tool.shouldDiscardSources ||
                    !(findExportError({ tool, ...item }) ?? tool.findBatchError?.(item, [item])),
            );
        if (itemIndex === -1) {
            return null;
        }
        editor.session.showItem(itemIndex);
        return await renderThumbnailUri(editor, maxEdgePx);
    } finally {
        await editor.renderer.dispose();
    }
}
