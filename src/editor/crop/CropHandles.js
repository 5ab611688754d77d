import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { GUIDE_COLORS } from '~/components/controls/guideStyles';
import { getShortEdge, insetRect } from '~/graphics/geometry';

import CropGrid from './CropGrid';

const HANDLE_LENGTH_PT = 20;
const HANDLE_WIDTH_PT = 4;
const SCRIM_OPACITY = 0.72;

function formatRectPath({ x, y, width, height }) {
    return `M${x} ${y} h${width} v${height} h${-width} z`;
}

function formatHandlesPath(rect) {
    const { x: left, y: top, width, height } = insetRect(rect, -HANDLE_WIDTH_PT / 4);
    const [right, bottom] = [left + width, top + height];
    const length = Math.min(HANDLE_LENGTH_PT, getShortEdge(rect) / 4);
    return [
        `M${left} ${top + length}V${top}h${length}`,
        `M${right - length} ${top}H${right}v${length}`,
        `M${right} ${bottom - length}V${bottom}h${-length}`,
        `M${left + length} ${bottom}H${left}v${-length}`,
        ...[top, bottom].map(y => `M${left + (width - length) / 2} ${y}h${length}`),
        ...[left, right].map(x => `M${x} ${top + (height - length) / 2}v${length}`),
    ].join('');
}

/** Fades the artwork outside `rect`, and marks the corners and edges that can be dragged. */
export default function CropHandles({ rect, artworkRect }) {
    const { colors } = useTheme();
    const scrimPath = formatRectPath(artworkRect) + formatRectPath(rect);
    const handleProps = { d: formatHandlesPath(rect), fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

    return (
        <View style={styles.layer}>
            <Svg width="100%" height="100%">
                <Path d={scrimPath} fill={colors.canvas} fillOpacity={SCRIM_OPACITY} fillRule="evenodd" />
            </Svg>
            <CropGrid rect={rect} />
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Path {...handleProps} stroke={GUIDE_COLORS.halo} strokeWidth={HANDLE_WIDTH_PT + 2} />
                <Path {...handleProps} stroke={GUIDE_COLORS.line} strokeWidth={HANDLE_WIDTH_PT} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
