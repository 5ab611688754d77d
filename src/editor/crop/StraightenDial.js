import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text, useTheme } from 'react-native-paper';
import { clamp } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import AppIconButton from '~/components/controls/AppIconButton';
import { formatDegrees } from '~/editor/controls/valueFormats';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { useServices } from '~/global/ServicesContext';
import { MAX_FONT_SCALES, MIN_TARGET_SIZE, RADII } from '~/global/theme';

import { straightenCrop } from './cropGeometry';
import { useCrop } from './useCrop';

const MAX_DEGREES = 45;
const STEPS_PER_DEGREE = 10;
const BUTTON_STEP_DEGREES = 0.5;
const SNAP_DEGREES = 0.3;
const PT_PER_DEGREE = 8;
const DRAG_THRESHOLD_PT = 2;
const RULER_SIZE = { width: 2 * (MAX_DEGREES + 1) * PT_PER_DEGREE, height: 22 };

function formatTicksPath(stepDegrees, length) {
    const formatTick = (_, index) => `M${(index * stepDegrees + 1) * PT_PER_DEGREE} ${RULER_SIZE.height}v${-length}`;
    return Array.from({ length: (2 * MAX_DEGREES) / stepDegrees + 1 }, formatTick).join('');
}

const MINOR_TICKS_PATH = formatTicksPath(1, 8);
const MAJOR_TICKS_PATH = formatTicksPath(5, 13) + formatTicksPath(MAX_DEGREES, 20);

function roundDegrees(degrees) {
    const roundedDegrees = Math.round(clamp(degrees, -MAX_DEGREES, MAX_DEGREES) * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
    return Math.abs(roundedDegrees) < SNAP_DEGREES ? 0 : roundedDegrees;
}

function configureDrag(panGesture, { session, getDegrees, changeDegrees }) {
    let drag;
    return panGesture
        .withTestId('straighten-pan')
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
        .onStart(() => {
            drag = { step: session.startDrag(), startDegrees: getDegrees() };
        })
        .onUpdate(({ translationX }) => drag.step.run(() => changeDegrees(drag.startDegrees - translationX / PT_PER_DEGREE)))
        .onEnd(() => session.endDrag());
}

/** A ruler that slides under a needle to turn the photo by small angles, with buttons that do the same. */
export default function StraightenDial() {
    const { t } = useLingui();
    const { session } = useEditor();
    const { haptics } = useServices();
    const { colors } = useTheme();
    const { selectPhoto, updateCrop } = useCrop();
    const selectDegrees = state => selectPhoto(state)?.crop?.straightenDegrees ?? 0;
    const getDegrees = () => selectDegrees(session.getState());
    const degrees = useEditorState(selectDegrees);
    const valueText = formatDegrees(degrees);

    function changeDegrees(targetDegrees) {
        const nextDegrees = roundDegrees(targetDegrees);
        if (nextDegrees === 0 && getDegrees() !== 0) {
            haptics.playSelection();
        }
        updateCrop(straightenCrop, nextDegrees);
    }

    // Babel turns a callback that is chained directly on Gesture.Pan() into a worklet, which copies its closure's variables.
    const [gesture] = useState(() => configureDrag(Gesture.Pan(), { session, getDegrees, changeDegrees }));

    return (
        <View style={styles.row}>
            <AppIconButton
                icon="minus"
                aria-valuetext={valueText}
                label={t`Straighten anticlockwise`}
                color={colors.onSurfaceVariant}
                onPress={() => changeDegrees(degrees - BUTTON_STEP_DEGREES)}
            />
            <GestureDetector gesture={gesture}>
                <View testID="straighten-dial" collapsable={false} style={styles.dial}>
                    <Text
                        variant="labelMedium"
                        maxFontSizeMultiplier={MAX_FONT_SCALES.header}
                        style={[styles.value, { color: degrees === 0 ? colors.onSurfaceVariant : colors.primary }]}
                    >
                        {degrees === 0 ? t`Straighten` : valueText}
                    </Text>
                    <View style={{ transform: [{ translateX: -degrees * PT_PER_DEGREE }] }}>
                        <Svg {...RULER_SIZE}>
                            <Path d={MINOR_TICKS_PATH} stroke={colors.outline} />
                            <Path d={MAJOR_TICKS_PATH} stroke={colors.onSurfaceVariant} strokeWidth={1.5} />
                        </Svg>
                    </View>
                    <View style={[styles.needle, { backgroundColor: colors.primary }]} />
                </View>
            </GestureDetector>
            <AppIconButton
                icon="plus"
                aria-valuetext={valueText}
                label={t`Straighten clockwise`}
                color={colors.onSurfaceVariant}
                onPress={() => changeDegrees(degrees + BUTTON_STEP_DEGREES)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    dial: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'space-between', overflow: 'hidden' },
    value: { fontVariant: ['tabular-nums'] },
    needle: { position: 'absolute', bottom: 0, width: 3, height: RULER_SIZE.height, borderRadius: RADII.full },
});
