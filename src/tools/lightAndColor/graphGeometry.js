import { MIN_TARGET_SIZE, SPACING } from '~/global/theme';
import { createRect, insetRect } from '~/graphics/geometry';

import { getCurveSegments } from './toneCurve';

// The inset keeps the handle of a point at any extreme inside the graph.
function getPlotRect(graphSize) {
    return insetRect(createRect(graphSize), MIN_TARGET_SIZE / 2, SPACING.md);
}

/** Converts a curve point to its position on a graph of `graphSize`. */
export function convertToPosition(graphSize, { tone, value }) {
    const { x, y, width, height } = getPlotRect(graphSize);
    return { x: x + tone * width, y: y + ((1 - value) / 2) * height };
}

/** Converts a position on a graph of `graphSize` to a curve point, without clamping it. */
export function convertToCurvePoint(graphSize, position) {
    const { x, y, width, height } = getPlotRect(graphSize);
    return { tone: (position.x - x) / width, value: 1 - (2 * (position.y - y)) / height };
}

/** Returns the SVG path of the curve through `points`. */
export function createCurvePath(graphSize, points) {
    const formatPoint = point => {
        const { x, y } = convertToPosition(graphSize, point);
        return `${x} ${y}`;
    };
    const segments = getCurveSegments(points).map(controlPoints => `C${controlPoints.slice(1).map(formatPoint).join(' ')}`);
    return `M${formatPoint(points[0])}${segments.join('')}`;
}

/** Returns the SVG path of the area under a histogram. */
export function createHistogramPath(graphSize, heights) {
    const { x, width, height } = getPlotRect(graphSize);
    const lines = heights.map(
        (binHeight, index) => `L${x + (index / (heights.length - 1)) * width} ${graphSize.height - binHeight * height}`,
    );
    return `M${x} ${graphSize.height}${lines.join('')}V${graphSize.height}Z`;
}
