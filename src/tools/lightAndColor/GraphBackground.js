import { StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { LinearGradient } from 'expo-linear-gradient';
import { Text, useTheme } from 'react-native-paper';
import { Line, Path, Svg } from 'react-native-svg';

import { useEditorState } from '~/editor/session/editorContext';
import { usePhotoSample } from '~/editor/session/usePhotoSample';
import { RADII, SPACING } from '~/global/theme';
import { createRect } from '~/graphics/geometry';
import { sampleCrop } from '~/graphics/photoSample';
import { getCroppedSize } from '~/graphics/photoTransform';

import { createHistogramPath } from './graphGeometry';
import { computeHistogram } from './histogram';

const SAMPLE_EDGE_PX = 160;
const HISTOGRAM_OPACITY = 0.3;
const WASH_ALPHA_HEX = '2E';

/** What lies behind a curve: the photo's histogram, the neutral line and the meaning of up and down. */
export default function GraphBackground({ adjustment: { increase, decrease }, graphSize }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const photo = useEditorState(state => state.photos[0]);
    const pixels = usePhotoSample(SAMPLE_EDGE_PX);
    const washColors = [
        `${increase.color}${WASH_ALPHA_HEX}`,
        `${increase.color}00`,
        `${decrease.color}00`,
        `${decrease.color}${WASH_ALPHA_HEX}`,
    ];

    return (
        <LinearGradient aria-hidden colors={washColors} style={styles.background}>
            <Svg {...graphSize} style={StyleSheet.absoluteFill}>
                {pixels && (
                    <Path
                        d={createHistogramPath(
                            graphSize,
                            computeHistogram(sampleCrop(pixels, photo, createRect(getCroppedSize(photo)))),
                        )}
                        fill={colors.outline}
                        opacity={HISTOGRAM_OPACITY}
                    />
                )}
                <Line
                    x1="0"
                    x2="100%"
                    y1="50%"
                    y2="50%"
                    stroke={colors.outline}
                    strokeDasharray={[SPACING.xs, SPACING.xs]}
                />
            </Svg>
            <Text variant="labelSmall">{t(increase.title)}</Text>
            <Text variant="labelSmall">{t(decrease.title)}</Text>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    background: {
        position: 'absolute',
        inset: 0,
        justifyContent: 'space-between',
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.md,
    },
});
