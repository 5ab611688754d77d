import { convertToLuma } from './textLines/findEdgeComponents';

const CLEARANCE_PX = 4;
const MIN_STEP_CONTRAST = 12;

function countLumaSteps({ data, width }, y) {
    const rowBytes = data.slice(4 * y * width, 4 * (y + 1) * width);
    const levels = convertToLuma({ data: rowBytes, width, height: 1 }).data;
    return levels.filter((level, x) => Math.abs(level - levels[x - 2]) >= MIN_STEP_CONTRAST).length;
}

/**
 * Returns the row of RGBA `pixels`, a multiple of `spacingPx`, at which a cut crosses the least detail: between two messages
 * if it can, or else between two lines. Of equally good rows it takes the last.
 */
export function findCutRow(pixels, spacingPx) {
    let bestCut = { y: pixels.height, stepCount: Infinity };
    for (let y = spacingPx; y + CLEARANCE_PX < pixels.height; y += spacingPx) {
        const stepCount = [-CLEARANCE_PX, 0, CLEARANCE_PX].reduce(
            (sum, offset) => sum + countLumaSteps(pixels, y + offset),
            0,
        );
        if (stepCount <= bestCut.stepCount) {
            bestCut = { y, stepCount };
        }
    }
    return bestCut.y;
}
