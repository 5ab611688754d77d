import { View } from 'react-native';

import { createEnvelopeDrawing, ENVELOPE_ASPECT_RATIO } from '~/letters/artwork/envelope';

import AddressLabel from './AddressLabel';
import { getPaperShadow } from './shadows';
import VectorDrawing from './VectorDrawing';

// List rows repeat a few theme combinations, and VectorDrawing renders again only for a different drawing object.
const drawingsByThemeKey = new Map();

function getCachedDrawing(themeKey, themeIds) {
    if (!drawingsByThemeKey.has(themeKey)) {
        drawingsByThemeKey.set(themeKey, createEnvelopeDrawing(themeIds));
    }
    return drawingsByThemeKey.get(themeKey);
}

/** A sealed envelope. A letter can be passed as `themeIds` and as the optional `names`, which is `{ to, from }`. */
export default function Envelope({ themeIds, names, width, style }) {
    const themeKey = `${themeIds.envelopeId}:${themeIds.paletteId}`;

    return (
        <View style={[{ width, height: width / ENVELOPE_ASPECT_RATIO, boxShadow: getPaperShadow(width) }, style]}>
            {/* The key remounts the native nodes, which cache clip paths and brushes by id. */}
            <VectorDrawing key={themeKey} drawing={getCachedDrawing(themeKey, themeIds)} />
            {names && <AddressLabel letter={{ ...names, paletteId: themeIds.paletteId }} width={width} />}
        </View>
    );
}
