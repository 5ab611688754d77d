import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedProps, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import Touchable from '~/components/controls/Touchable';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { ICON_SIZES, MIN_TARGET_SIZE, RADII, SPACING } from '~/global/theme';

import { createCurveGesture, selectPointIndex } from './curveGesture';
import GraphBackground from './GraphBackground';
import { convertToPosition, createCurvePath } from './graphGeometry';
import { CURVE_POINT_TITLES } from './toneCurve';

const STROKE_WIDTH_PT = 2;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function createCurveShape(graphSize, points) {
    return { path: createCurvePath(graphSize, points), positions: points.map(point => convertToPosition(graphSize, point)) };
}

// A shared value, so that a drag moves the line and the handles without a React render.
function useCurveShape(curveParamName, graphSize) {
    const { session } = useEditor();
    const shape = useSharedValue(createCurveShape(graphSize, session.getState().params[curveParamName]));

    useEffect(() => {
        const updateShape = () => shape.set(createCurveShape(graphSize, session.getState().params[curveParamName]));
        updateShape();
        return session.subscribe(updateShape);
    }, [session, shape, curveParamName, graphSize]);

    return shape;
}

function CurveHandle({ shape, curvePointIndex }) {
    const { t } = useLingui();
    const { session } = useEditor();
    const { colors } = useTheme();
    const isSelected = useEditorState(state => selectPointIndex(state) === curvePointIndex);
    const backgroundColor = isSelected ? colors.primary : colors.surface;
    const positionStyle = useAnimatedStyle(() => {
        const { x, y } = shape.get().positions[curvePointIndex];
        return { transform: [{ translateX: x }, { translateY: y }] };
    });

    return (
        <Animated.View style={[styles.handlePosition, positionStyle]}>
            <Touchable
                role="radio"
                aria-label={t(CURVE_POINT_TITLES[curvePointIndex])}
                aria-checked={isSelected}
                onPress={() => session.updateToolView({ curvePointIndex })}
                style={styles.target}
            >
                <View style={[styles.handle, { backgroundColor, borderColor: colors.primary }]} />
            </Touchable>
        </Animated.View>
    );
}

function Curve({ curveParamName, graphSize }) {
    const { colors } = useTheme();
    const shape = useCurveShape(curveParamName, graphSize);
    const pathProps = useAnimatedProps(() => ({ d: shape.get().path }));

    return (
        <>
            <Svg aria-hidden {...graphSize} style={StyleSheet.absoluteFill}>
                <AnimatedPath animatedProps={pathProps} fill="none" stroke={colors.primary} strokeWidth={STROKE_WIDTH_PT} />
            </Svg>
            {CURVE_POINT_TITLES.map((title, curvePointIndex) => (
                <CurveHandle key={title.id} shape={shape} curvePointIndex={curvePointIndex} />
            ))}
        </>
    );
}

/** An adjustment's curve from blacks to whites, with draggable points, over the photo's histogram. */
export default function CurveGraph({ adjustment }) {
    const { t } = useLingui();
    const { session } = useEditor();
    const { colors } = useTheme();
    const { curveParamName } = adjustment;
    const title = t(adjustment.title);
    const [graphSize, setGraphSize] = useState({ width: 0, height: 0 });
    const gesture = useMemo(
        () => createCurveGesture(session, curveParamName, graphSize),
        [session, curveParamName, graphSize],
    );

    function handleLayout({ nativeEvent: { layout } }) {
        setGraphSize({ width: layout.width, height: layout.height });
    }

    return (
        <GestureDetector gesture={gesture}>
            <View
                role="radiogroup"
                aria-label={t`${title} curve`}
                onLayout={handleLayout}
                style={[styles.graph, { backgroundColor: colors.surfaceVariant }]}
            >
                <GraphBackground adjustment={adjustment} graphSize={graphSize} />
                {graphSize.width > 0 && <Curve curveParamName={curveParamName} graphSize={graphSize} />}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    graph: { flex: 1, minHeight: 2 * MIN_TARGET_SIZE, marginTop: SPACING.sm, borderRadius: RADII.md },
    handlePosition: { position: 'absolute', left: -MIN_TARGET_SIZE / 2, top: -MIN_TARGET_SIZE / 2 },
    target: { alignItems: 'center', justifyContent: 'center' },
    handle: { width: ICON_SIZES.sm, height: ICON_SIZES.sm, borderWidth: STROKE_WIDTH_PT, borderRadius: RADII.full },
});
