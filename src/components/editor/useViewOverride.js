import { useLayoutEffect } from 'react';

import { useEditor } from './editorContext';

/** Sets `view[name]` to `value` while the component is mounted. */
export function useViewOverride(name, value) {
    const { session } = useEditor();

    useLayoutEffect(() => {
        const previousValue = session.getState().view[name];
        session.updateView({ [name]: value });
        return () => {
            session.updateView({ [name]: previousValue });
        };
    }, [session, name, value]);
}
