import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { Path, Svg } from 'react-native-svg';

import { useEditor, useEditorState, useParam } from '~/components/editor/editorContext';
import Touchable from '~/components/Touchable';
import { ICON_SIZES, MIN_TARGET_SIZE, RADII, SPACING } from '~/global/theme';

import { createCurveGesture, selectPointIndex } from './curveGesture';
import GraphBackground from './GraphBackground';
import { convertToPosition, createCurvePath } from './graphGeometry';
import { CURVE_POINT_TITLES } from './toneCurve';

const STROKE_WIDTH_PT = 2;

function Curve({ curveParamName, graphSize }) {
    const { session } = useEditor();
    const { colors } = useTheme();
    const points = useParam(curveParamName);
    const selectedIndex = useEditorState(selectPointIndex);

    return (
        <>
            <Svg aria-hidden {...graphSize} style={StyleSheet.absoluteFill}>
                <Path
                    d={createCurvePath(graphSize, points)}
                    fill="none"
                    stroke={colors.primary}
                    strokeWidth={STROKE_WIDTH_PT}
                />
            </Svg>
            {CURVE_POINT_TITLES.map((title, curvePointIndex) => {
                const { x, y } = convertToPosition(graphSize, points[curvePointIndex]);
                const isSelected = curvePointIndex === selectedIndex;
                const backgroundColor = isSelected ? colors.primary : colors.surface;
                return (
                    <Touchable
                        key={title}
                        role="radio"
                        aria-label={title}
                        aria-checked={isSelected}
                        onPress={() => session.updateView({ curvePointIndex })}
                        style={[styles.target, { left: x, top: y }]}
                    >
                        <View style={[styles.handle, { backgroundColor, borderColor: colors.primary }]} />
                    </Touchable>
                );
            })}
        </>
    );
}

/** An adjustment's curve from blacks to whites, with draggable points, over the photo's histogram. */
export default function CurveGraph({ adjustment }) {
    const { session } = useEditor();
    const { colors } = useTheme();
    const { curveParamName, title } = adjustment;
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
                aria-label={`${title} curve`}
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
    target: { position: 'absolute', alignItems: 'center', justifyContent: 'center', margin: -MIN_TARGET_SIZE / 2 },
    handle: { width: ICON_SIZES.sm, height: ICON_SIZES.sm, borderWidth: STROKE_WIDTH_PT, borderRadius: RADII.full },
});
