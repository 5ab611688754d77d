import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createPaperDrawing } from '~/letters/artwork/paper';
import { resolveLetterTheme } from '~/letters/themes';

import { getPaperShadow } from './shadows';
import VectorDrawing from './VectorDrawing';

// The shadow starts under the paper, so that it leaves no gap beside a deckled edge.
const SHADOW_INSET_FRACTION = 0.025;
const SHADOW_SPREAD_FRACTION = 0.018;

/** The stationery behind `children`. `themeIds` is `{ paletteId, stationeryId }`; `style` sets the height. */
export default function Paper({ themeIds: { paletteId, stationeryId }, width, style, children }) {
    const [height, setHeight] = useState(0);
    const drawing = useMemo(
        () => height > 0 && createPaperDrawing({ paletteId, stationeryId }, width / height),
        [paletteId, stationeryId, width, height],
    );
    const shadowStyle = {
        inset: width * SHADOW_INSET_FRACTION,
        backgroundColor: resolveLetterTheme({ paletteId }).palette.colors.paper,
        boxShadow: getPaperShadow(width, width * SHADOW_SPREAD_FRACTION),
    };

    return (
        <View style={[{ width }, style]} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
            <View style={[styles.shadow, shadowStyle]} />
            {drawing && <VectorDrawing key={stationeryId} drawing={drawing} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    shadow: { position: 'absolute' },
});
