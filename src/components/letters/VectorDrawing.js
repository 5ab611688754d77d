import { createElement, memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Pattern, RadialGradient, Stop } from 'react-native-svg';

import { createSvgTree } from '~/letters/artwork/svgTree';

const COMPONENTS_BY_TAG = {
    clipPath: ClipPath,
    defs: Defs,
    g: G,
    linearGradient: LinearGradient,
    path: Path,
    pattern: Pattern,
    radialGradient: RadialGradient,
    stop: Stop,
};

function renderNode({ tag, attributes, children }, index) {
    return createElement(COMPONENTS_BY_TAG[tag], { ...attributes, key: index }, ...children.map(renderNode));
}

/** Stretches a drawing of ~/letters/artwork over its parent. */
function VectorDrawing({ drawing }) {
    const { attributes, children } = createSvgTree(drawing, useId());

    return (
        <View aria-hidden style={styles.drawing}>
            <Svg width="100%" height="100%" {...attributes}>
                {children.map(renderNode)}
            </Svg>
        </View>
    );
}

export default memo(VectorDrawing);

const styles = StyleSheet.create({
    drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
