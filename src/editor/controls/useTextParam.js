import { useEffect, useRef, useState } from 'react';

import { useEditor, useEditorState } from '~/editor/session/editorContext';

import { useBinding } from './useBinding';

/**
 * Binds an uncontrolled text input to a parameter. A run of typing is one undo step, until `endTyping`. `inputKey`
 * changes when anything else changes the parameter, so an input with that key remounts with the new `value`.
 * `shouldFocus` then keeps the keyboard open, so that the captions of a batch can be typed one after another.
 * `bindingProps` are those of useBinding, for text that is not a parameter.
 */
export function useTextParam(name, bindingProps) {
    const { session } = useEditor();
    const { selectValue, changeValue } = useBinding({ name, ...bindingProps });
    const value = useEditorState(selectValue);
    const [{ inputKey, shouldFocus }, setInput] = useState({ inputKey: 0, shouldFocus: false });
    const isFocusedRef = useRef(false);
    const inputTextRef = useRef(value);
    const stepRef = useRef(null);

    useEffect(
        () =>
            session.subscribe(() => {
                const text = selectValue(session.getState());
                if (text !== inputTextRef.current) {
                    inputTextRef.current = text;
                    const isFocused = isFocusedRef.current;
                    setInput(input => ({ inputKey: input.inputKey + 1, shouldFocus: isFocused }));
                }
            }),
        [session, selectValue],
    );

    function changeText(text) {
        inputTextRef.current = text;
        stepRef.current ??= session.createStep();
        stepRef.current.run(() => changeValue(text));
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
