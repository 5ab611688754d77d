import { selectIsDragging } from './createEditorSession';
import { useEditor, useEditorState } from './editorContext';

/** Subscribes as useEditorState does, but causes one render after a drag instead of one on each of its frames. */
export function useSettledState(selector) {
    const { session } = useEditor();

    return useEditorState(selector, (previous, next) => previous === next || selectIsDragging(session.getState()));
}
