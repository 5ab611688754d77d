import { Gesture } from 'react-native-gesture-handler';

import { findMaximum } from '~/color/findMaximum';

import { convertToCurvePoint, convertToPosition } from './graphGeometry';
import { moveCurvePoint } from './toneCurve';

const MIDTONES_POINT_INDEX = 2;
// Less than a scroll view's touch slop, so that the curve takes a vertical drag before the panel does.
const MIN_DRAG_DISTANCE_PT = 2;

/** Returns the index of the curve point that was last touched. */
export function selectPointIndex(state) {
    return state.toolView.curvePointIndex ?? MIDTONES_POINT_INDEX;
}

// Babel turns a function that is passed straight to a gesture into a worklet, which would get its own copy of `drag`.
function createDragHandlers(session, curveParamName, graphSize) {
    let drag;

    function beginDrag({ x, y }) {
        const points = session.getState().params[curveParamName];
        const { tone } = convertToCurvePoint(graphSize, { x, y });
        const nearestPoint = findMaximum(points, point => -Math.abs(point.tone - tone));
        const pointIndex = points.indexOf(nearestPoint);
        drag = { points, pointIndex, origin: convertToPosition(graphSize, nearestPoint), step: session.startDrag() };
        session.updateToolView({ curvePointIndex: pointIndex });
    }

    function updateDrag({ translationX, translationY }) {
        const { points, pointIndex, origin, step } = drag;
        const point = convertToCurvePoint(graphSize, { x: origin.x + translationX, y: origin.y + translationY });
        step.run(() => session.updateParams({ [curveParamName]: moveCurvePoint(points, pointIndex, point) }));
    }

    return { beginDrag, updateDrag };
}

/** Creates the drag of the point whose tone is nearest the finger. The point moves by the drag's offset, without a jump. */
export function createCurveGesture(session, curveParamName, graphSize) {
    const handlers = createDragHandlers(session, curveParamName, graphSize);
    return Gesture.Pan()
        .withTestId('curve-drag')
        .runOnJS(true)
        .minDistance(MIN_DRAG_DISTANCE_PT)
        .onBegin(handlers.beginDrag)
        .onUpdate(handlers.updateDrag)
        .onFinalize(session.endDrag);
}
