import { getStroke } from 'perfect-freehand';

/** Strokes are stored in these units, whatever the size of the pad on screen. */
export const PAD_SIZE = { width: 600, height: 300 };

const NIB_OPTIONS = { size: 7.5, thinning: 0.62, smoothing: 0.3, streamline: 0.4, simulatePressure: false, last: true };
// At this speed, in pad units per millisecond, the pressure is one half.
const MEDIUM_SPEED = 0.7;
const SPEED_SMOOTHING_MS = 45;

const svgPathsByStroke = new WeakMap();

/** Creates a recorder whose methods return the stroke so far. The faster a point is reached, the lower its pressure. */
export function createStrokeRecorder() {
    let stroke = [];
    let previous = null;

    function addPoint({ x, y }, timeMs) {
        previous ??= { x, y, timeMs, speed: MEDIUM_SPEED / 2 };
        const distance = Math.hypot(x - previous.x, y - previous.y);
        // Unlike distance / elapsed time, this moving average stays finite when touch events arrive in one batch.
        const speed = (previous.speed * SPEED_SMOOTHING_MS + distance) / (SPEED_SMOOTHING_MS + timeMs - previous.timeMs);
        const pressure = MEDIUM_SPEED / (MEDIUM_SPEED + speed);
        previous = { x, y, timeMs, speed };
        stroke = [...stroke, [x, y, pressure].map(value => Number(value.toFixed(2)))];
        return stroke;
    }

    function finishStroke() {
        const finishedStroke = stroke;
        stroke = [];
        previous = null;
        return finishedStroke;
    }

    return { addPoint, finishStroke };
}

// Each vertex is the control point of a curve between the midpoints of its two edges.
function createSmoothSvgPath(vertices) {
    const formatPoint = point => point.map(value => value.toFixed(2)).join(',');
    const midpoints = vertices.map(([x, y], index) => {
        const [nextX, nextY] = vertices[(index + 1) % vertices.length];
        return formatPoint([(x + nextX) / 2, (y + nextY) / 2]);
    });
    const curves = vertices.map((vertex, index) => `Q${formatPoint(vertex)} ${midpoints[index]}`);
    return `M${midpoints.at(-1)}${curves.join('')}Z`;
}

/** Returns a stroke's outline as SVG path data. It is computed once, not on each frame of a drag. */
export function getStrokeSvgPath(stroke) {
    if (!svgPathsByStroke.has(stroke)) {
        svgPathsByStroke.set(stroke, createSmoothSvgPath(getStroke(stroke, NIB_OPTIONS)));
    }
    return svgPathsByStroke.get(stroke);
}
