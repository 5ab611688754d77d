import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { createAddressLabel } from '~/letters/artwork/addressLabel';

import HandwrittenText from './HandwrittenText';
import VectorDrawing from './VectorDrawing';

/** The handwritten To and From of `letter`, over a parent that is its envelope of `width`. Empty without names. */
export default function AddressLabel({ letter: { to, from, paletteId }, width: envelopeWidth }) {
    const label = useMemo(
        () => createAddressLabel({ to, from, paletteId }, envelopeWidth),
        [to, from, paletteId, envelopeWidth],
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
