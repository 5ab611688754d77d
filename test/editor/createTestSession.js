import { createDocument } from '~/editor/document/openDocument';
import { createEditorSession } from '~/editor/session/createEditorSession';

let itemCount = 0;

function createId() {
    return `item-${++itemCount}`;
}

/** Creates a session of `tool` with one item, whose `params` count as set by the user. */
export function createTestSession(tool, { photos, params } = {}) {
    return createEditorSession({ tool, document: createDocument({ id: createId(), photos, params }), createId });
}
