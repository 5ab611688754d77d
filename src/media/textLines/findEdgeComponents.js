import { extendBox } from './boxes';

// Above JPEG ringing and chat wallpapers, and below the contrast of grey captions.
const MIN_EDGE_CONTRAST = 44;
// Anti-aliasing spreads an edge over two pixels.
const EDGE_SPAN_PX = 2;

/** Returns the `{ data, width, height }` of the luma of RGBA pixels. */
export function convertToLuma({ data, width, height }) {
    const colors = new Int32Array((data.byteOffset === 0 ? data : new Uint8Array(data)).buffer, 0, width * height);
    const levels = new Uint8Array(colors.length);
    // A screenshot is mostly runs of one colour, and without a JIT the comparison costs less than the conversion.
    for (let index = 0, count = colors.length, color = 0, level = 0; index < count; index++) {
        if (colors[index] !== color) {
            color = colors[index];
            level = (5 * (color & 255) + 9 * ((color >> 8) & 255) + 2 * ((color >> 16) & 255)) >> 4;
        }
        levels[index] = level;
    }
    return { data: levels, width, height };
}

function listEdgeRuns({ data, width }, y) {
    const [minContrast, span] = [MIN_EDGE_CONTRAST, EDGE_SPAN_PX];
    const row = data.subarray(y * width);
    const upperRow = data.subarray(Math.max(0, y - span) * width);
    const runs = [];
    let run = { right: -1 };

    for (let x = span; x < width; x++) {
        const deltaX = row[x] - row[x - span];
        const deltaY = row[x] - upperRow[x];
        if ((deltaX || deltaY) && deltaX * deltaX + deltaY * deltaY >= minContrast * minContrast) {
            if (run.right !== x) {
                run = { left: x, right: x, sumX: 0, sumY: 0, absoluteSum: 0, component: null };
                runs.push(run);
            }
            run.right++;
            run.sumX += deltaX;
            run.sumY += deltaY;
            run.absoluteSum += Math.abs(deltaX) + Math.abs(deltaY);
        }
    }
    return runs;
}

function findRoot(component) {
    let root = component;
    while (root.parent) {
        root = root.parent;
    }
    return root;
}

function uniteComponents(first, second) {
    if (first === second) {
        return first;
    }
    const root = first.pixelCount >= second.pixelCount ? first : second;
    const child = root === first ? second : first;
    extendBox(root, child);
    root.pixelCount += child.pixelCount;
    root.sumX += child.sumX;
    root.sumY += child.sumY;
    root.absoluteSum += child.absoluteSum;
    child.parent = root;
    return root;
}

// The gradients around a glyph cancel out. Those along a piece of a faint bubble's border do not.
function isClosedContour({ sumX, sumY, absoluteSum }) {
    return Math.abs(sumX) + Math.abs(sumY) < absoluteSum / 3;
}

/** Returns the box and the `pixelCount` of each connected group of edge pixels that encloses something in a luma image. */
export function findEdgeComponents(luma) {
    const components = [];
    let upperRuns = [];

    for (let y = 0; y < luma.height; y++) {
        const runs = listEdgeRuns(luma, y);
        let firstIndex = 0;
        for (const run of runs) {
            const { left, right, sumX, sumY, absoluteSum } = run;
            const component = {
                left,
                top: y,
                right,
                bottom: y + 1,
                pixelCount: right - left,
                sumX,
                sumY,
                absoluteSum,
                parent: null,
            };
            run.component = component;
            while (upperRuns[firstIndex]?.right < left) {
                firstIndex++;
            }
            for (let index = firstIndex; upperRuns[index]?.left <= right; index++) {
                run.component = uniteComponents(findRoot(upperRuns[index].component), run.component);
            }
            if (run.component === component) {
                components.push(component);
            }
        }
        upperRuns = runs;
    }
    return components.filter(component => !component.parent && isClosedContour(component));
}
