import { useEffect, useRef, useState } from 'react';
import { useLingui } from '@lingui/react/macro';

import { parseTypedHex } from '~/color/hex';
import TextField from '~/components/forms/TextField';
import { useEditor } from '~/editor/session/editorContext';

import { getBaseHex } from './harmonySets';

/** An input for the base colour. The card follows a valid value; an invalid one is reported when typing ends. */
export default function HexField() {
    const { t } = useLingui();
    const { session } = useEditor();
    const [input, setInput] = useState(() => ({ key: 0, initialHex: getBaseHex(session.getState()) }));
    const [hasError, setHasError] = useState(false);
    const typingRef = useRef(null);
    const expectedHexRef = useRef(input.initialHex);

    // The input is uncontrolled, so it remounts when anything else changes the colour, though not during a drag.
    useEffect(
        () =>
            session.subscribe(() => {
                const state = session.getState();
                const hex = getBaseHex(state);
                if (hex !== expectedHexRef.current && !state.toolView.isSampling) {
                    expectedHexRef.current = hex;
                    typingRef.current = null;
                    setInput(({ key }) => ({ key: key + 1, initialHex: hex }));
                    setHasError(false);
                }
            }),
        [session],
    );

    function handleChangeText(text) {
        const { step, originalHex } = typingRef.current ?? {
            step: session.createStep(),
            originalHex: expectedHexRef.current,
        };
        const hex = parseTypedHex(text);
        typingRef.current = { step, originalHex, isInvalid: hex === null };
        expectedHexRef.current = hex ?? originalHex;
        setHasError(false);
        if (hex) {
            step.run(() => session.updateParams({ pickedHex: hex }));
        } else {
            // The first three digits of a mistyped value were a valid colour, which must not stay.
            step.cancel();
        }
    }

    function handleBlur() {
        if (typingRef.current) {
            setHasError(typingRef.current.isInvalid);
            typingRef.current = null;
        }
    }

    return (
        <TextField
            key={input.key}
            label={t`Hex value`}
            initialValue={input.initialHex}
            errorMessage={hasError ? t`Use 3 or 6 of 0–9 and A–F, like #E07A5F.` : null}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            selectTextOnFocus
            onChangeText={handleChangeText}
            onBlur={handleBlur}
        />
    );
}
