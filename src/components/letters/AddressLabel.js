import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react';

import { createAddressLabel } from '~/letters/artwork/addressLabel';

import { formatAddress } from './formatAddress';
import HandwrittenText from './HandwrittenText';
import VectorDrawing from './VectorDrawing';

/** The handwritten To and From of `letter`, over a parent that is its envelope of `width`. Empty without names. */
export default function AddressLabel({ letter, width: envelopeWidth }) {
    useLingui();
    const { toLine, fromLine, paletteId } = formatAddress(letter);
    const label = useMemo(
        () => createAddressLabel({ toLine, fromLine, paletteId }, envelopeWidth),
        [toLine, fromLine, paletteId, envelopeWidth],
    );

    if (!label) {
        return null;
    }
    return (
        <>
            <VectorDrawing drawing={label.drawing} />
            {/* A text box of the line's own height would clip the font's ascenders and descenders. */}
            {label.lines.map(({ text, x, y, width, height, fontSize, color }) => (
                <HandwrittenText
                    key={text}
                    text={text}
                    fontSize={fontSize}
                    style={[styles.line, { left: x, top: y - height / 2, width, lineHeight: 2 * height, color }]}
                />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    line: { position: 'absolute', textAlign: 'center' },
});
