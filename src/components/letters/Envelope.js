import { View } from 'react-native';

import { createEnvelopeDrawing, ENVELOPE_ASPECT_RATIO } from '~/letters/artwork/envelope';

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

/** A decorative sealed envelope. `themeIds` is `{ envelopeId, paletteId }`, so a letter can be passed. */
export default function Envelope({ themeIds, width, style }) {
    const themeKey = `${themeIds.envelopeId}:${themeIds.paletteId}`;

    return (
        <View style={[{ width, height: width / ENVELOPE_ASPECT_RATIO, boxShadow: getPaperShadow(width) }, style]}>
            {/* The key remounts the native nodes, which cache clip paths and brushes by id. */}
            <VectorDrawing key={themeKey} drawing={getCachedDrawing(themeKey, themeIds)} />
        </View>
    );
}
