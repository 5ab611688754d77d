import { useLayoutEffect } from 'react';

import { useEditor } from './editorContext';

/** Sets `view[name]` to `value` while the component is mounted. */
export function useViewOverride(name, value) {
    const { session } = useEditor();

    useLayoutEffect(() => session.overrideView(name, value), [session, name, value]);
}
