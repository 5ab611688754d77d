import { useEffect, useRef, useState } from 'react';

import { useEditor, useParam } from '~/editor/session/editorContext';

/**
 * Binds an uncontrolled text input to a parameter. A run of typing is one undo step, until `endTyping`. `inputKey`
 * changes when anything else changes the parameter, so an input with that key remounts with the new `value`.
 * `shouldFocus` then keeps the keyboard open, so that the captions of a batch can be typed one after another.
 */
export function useTextParam(name) {
    const { session } = useEditor();
    const value = useParam(name);
    const [{ inputKey, shouldFocus }, setInput] = useState({ inputKey: 0, shouldFocus: false });
    const isFocusedRef = useRef(false);
    const inputTextRef = useRef(value);
    const stepRef = useRef(null);

    useEffect(
        () =>
            session.subscribe(() => {
                const text = session.getState().params[name];
                if (text !== inputTextRef.current) {
                    inputTextRef.current = text;
                    const isFocused = isFocusedRef.current;
                    setInput(input => ({ inputKey: input.inputKey + 1, shouldFocus: isFocused }));
                }
            }),
        [session, name],
    );

    function changeText(text) {
        inputTextRef.current = text;
        stepRef.current ??= session.createStep();
        stepRef.current.run(() => session.updateParams({ [name]: text }));
    }

    function startTyping() {
        isFocusedRef.current = true;
    }

    function endTyping() {
        isFocusedRef.current = false;
        stepRef.current = null;
    }

    return { inputKey, shouldFocus, value, changeText, startTyping, endTyping };
}
