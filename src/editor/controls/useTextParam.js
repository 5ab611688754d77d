import { useEffect, useRef, useState } from 'react';

import { useEditor, useParam } from '~/editor/session/editorContext';

/**
 * Binds an uncontrolled text input to a parameter. A run of typing is one undo step, until `endTyping`. `inputKey`
 * changes when anything else changes the parameter, so an input with that key remounts with the new `value`.
 */
export function useTextParam(name) {
    const { session } = useEditor();
    const value = useParam(name);
    const [inputKey, setInputKey] = useState(0);
    const inputTextRef = useRef(value);
    const stepRef = useRef(null);

    useEffect(
        () =>
            session.subscribe(() => {
                const text = session.getState().params[name];
                if (text !== inputTextRef.current) {
                    inputTextRef.current = text;
                    setInputKey(previousKey => previousKey + 1);
                }
            }),
        [session, name],
    );

    function changeText(text) {
        inputTextRef.current = text;
        stepRef.current ??= session.createStep();
        stepRef.current.run(() => session.updateParams({ [name]: text }));
    }

    function endTyping() {
        stepRef.current = null;
    }

    return { inputKey, value, changeText, endTyping };
}
