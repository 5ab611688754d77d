import { createContext, useContext } from 'react';
import { createSelectorHook, Provider } from 'react-redux';

const EditorContext = createContext(null);
const SessionContext = createContext(null);

/** Makes `editor` and its session available to the shell and to a tool's Controls and Overlay. */
export function EditorProvider({ editor, children }) {
    return (
        <EditorContext value={editor}>
            <Provider context={SessionContext} store={editor.session}>
                {children}
            </Provider>
        </EditorContext>
    );
}

/** Returns the open editor: `{ tool, session, pickPhotos, getPhotoUri }`. It never causes a render. */
export function useEditor() {
    return useContext(EditorContext);
}

/** Subscribes to a part of the session's `{ photos, params, outputFormat, view, toolView }`, as useSelector does. */
export const useEditorState = createSelectorHook(SessionContext);

/** Subscribes to one parameter. */
export function useParam(name) {
    return useEditorState(state => state.params[name]);
}
