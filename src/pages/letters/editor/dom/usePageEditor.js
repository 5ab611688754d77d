import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { EditorState } from '@tiptap/pm/state';
import { useEditor } from '@tiptap/react';

import { createEditorOptions } from './editorOptions';

/** Focuses the text, at the optional `position`. iOS opens the keyboard only for a focus that happens during the tap. */
export function focusEditor(editor, position) {
    editor.view.focus();
    editor.commands.focus(position);
}

/**
 * Keeps one TipTap editor on the page `pageKey` and reports each edit. Returns `{ editor, loadedPage }`, where
 * `loadedPage` is the result of `loadPage`, or null before the first one.
 */
export function usePageEditor({ pageKey, labels: { body, bodyPlaceholder }, loadPage, onPageChange, onSizeLimit }) {
    const editor = useEditor(useMemo(() => createEditorOptions(body, bodyPlaceholder), [body, bodyPlaceholder]));
    const [loadedPage, setLoadedPage] = useState(null);
    // Until the next page has loaded, an edit still belongs to the page on screen.
    const shownPageKeyRef = useRef(null);
    // A page's state holds its selection and its undo history.
    const statesByPageKeyRef = useRef(new Map());

    const requestPage = useEffectEvent(() => loadPage(pageKey));
    const reportUpdate = useEffectEvent(() => onPageChange(shownPageKeyRef.current, editor.getJSON()));
    const reportSizeLimit = useEffectEvent(() => onSizeLimit());

    useEffect(() => {
        const handleUpdate = () => reportUpdate();
        const handleSizeLimit = () => reportSizeLimit();
        editor.on('update', handleUpdate).on('sizeLimit', handleSizeLimit);
        return () => {
            editor.off('update', handleUpdate).off('sizeLimit', handleSizeLimit);
        };
    }, [editor]);

    useEffect(() => {
        let isCurrent = true;

        function showPage(page) {
            const { schema, state, view } = editor;
            const statesByPageKey = statesByPageKeyRef.current.set(shownPageKeyRef.current, state);
            const createState = () =>
                EditorState.create({ doc: schema.nodeFromJSON(page.document), plugins: state.plugins });

            view.updateState(statesByPageKey.get(pageKey) ?? createState());
            shownPageKeyRef.current = pageKey;
            editor.commands.setMaxSize(page.maxSizeBytes);
            setLoadedPage(page);
        }

        requestPage().then(page => isCurrent && page && showPage(page));
        return () => {
            isCurrent = false;
        };
    }, [editor, pageKey]);

    return { editor, loadedPage };
}
