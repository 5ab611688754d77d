import { useEffect, useRef, useState } from 'react';

import { parseTypedHex } from '~/color/hex';
import { useEditor } from '~/components/editor/editorContext';
import TextField from '~/components/TextField';

import { getBaseHex } from './harmonySets';

/** An input for the base colour. The card follows each valid value; an invalid one is reported when typing ends. */
export default function HexField() {
    const { session } = useEditor();
    const [input, setInput] = useState(() => ({ key: 0, initialHex: getBaseHex(session.getState()) }));
    const [hasError, setHasError] = useState(false);
    const typingRef = useRef({ hex: input.initialHex, isValid: true, step: null });

    // The input is uncontrolled, so it remounts when anything else changes the colour, but not on every frame of a drag.
    useEffect(
        () =>
            session.subscribe(() => {
                const state = session.getState();
                const hex = getBaseHex(state);
                if (hex !== typingRef.current.hex && !state.view.isSampling) {
                    typingRef.current = { hex, isValid: true, step: null };
                    setInput(({ key }) => ({ key: key + 1, initialHex: hex }));
                    setHasError(false);
                }
            }),
        [session],
    );

    function handleChangeText(text) {
        const hex = parseTypedHex(text);
        typingRef.current.isValid = hex !== null;
        setHasError(false);
        if (hex) {
            typingRef.current.hex = hex;
            typingRef.current.step ??= session.createStep();
            typingRef.current.step.run(() => session.updateParams({ pickedHex: hex }));
        }
    }

    function handleBlur() {
        typingRef.current.step = null;
        setHasError(!typingRef.current.isValid);
    }

    return (
        <TextField
            key={input.key}
            label="Hex value"
            initialValue={input.initialHex}
            errorMessage={hasError ? 'Use 3 or 6 of 0–9 and A–F, like #E07A5F.' : null}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            selectTextOnFocus
            onChangeText={handleChangeText}
            onBlur={handleBlur}
        />
    );
}
