import { msg } from '@lingui/core/macro';
import { clamp } from 'react-native-reanimated';

// A curve is a list of points `{ tone, value }`. Tone runs from 0 (black) to 1 (white), and value from -1 to 1.

export const CURVE_POINT_TITLES = [msg`Blacks`, msg`Shadows`, msg`Midtones`, msg`Highlights`, msg`Whites`];
const CURVE_SEGMENT_COUNT = CURVE_POINT_TITLES.length - 1;

const MIN_TONE_GAP = 0.1;

/** Returns evenly spaced points that adjust nothing. */
export function createNeutralCurve() {
    return CURVE_POINT_TITLES.map((_, index) => ({ tone: index / CURVE_SEGMENT_COUNT, value: 0 }));
}

function clampTone(points, pointIndex, tone) {
    const isEndPoint = pointIndex === 0 || pointIndex === CURVE_SEGMENT_COUNT;
    if (isEndPoint) {
        return points[pointIndex].tone;
    }
    return clamp(tone, points[pointIndex - 1].tone + MIN_TONE_GAP, points[pointIndex + 1].tone - MIN_TONE_GAP);
}

/** Returns the curve with one point moved. Points keep their order, and the two end points keep their tone. */
export function moveCurvePoint(points, pointIndex, { tone, value }) {
    const movedPoint = { tone: clampTone(points, pointIndex, tone), value: clamp(value, -1, 1) };
    return points.map((point, index) => (index === pointIndex ? movedPoint : point));
}

function getSlope(start, end) {
    return (end.value - start.value) / (end.tone - start.tone);
}

// The harmonic mean of the neighbouring slopes (Fritsch-Butland) keeps the curve from overshooting its points.
function getTangent(points, index) {
    const [previous, point, next] = [points[index - 1], points[index], points[index + 1]];
    if (!previous || !next) {
        return getSlope(previous ?? point, next ?? point);
    }
    const [slopeBefore, slopeAfter] = [getSlope(previous, point), getSlope(point, next)];
    return slopeBefore * slopeAfter > 0 ? (2 * slopeBefore * slopeAfter) / (slopeBefore + slopeAfter) : 0;
}

/** Returns the four control points of each cubic Bézier segment. The graph and the shader both draw from these. */
export function getCurveSegments(points) {
    return points.slice(1).map((end, startIndex) => {
        const start = points[startIndex];
        const handleWidth = (end.tone - start.tone) / 3;
        return [
            start,
            { tone: start.tone + handleWidth, value: start.value + handleWidth * getTangent(points, startIndex) },
            { tone: end.tone - handleWidth, value: end.value - handleWidth * getTangent(points, startIndex + 1) },
            end,
        ];
    });
}
