import { getShortEdge } from '~/graphics/geometry';

export const SUBJECT_SAMPLE_EDGE_PX = 96;

const CHANNEL_COUNT = 4;
const CELL_EDGE_PX = 4;
// smartcrop finds the best position for a rectangle, not the subject's extent. This is about a portrait's head.
const SUBJECT_EDGE_RATIO = 0.6;
// RGB distances below this are texture, so they are not scaled up to a full boost.
const MIN_PEAK_CONTRAST = 48;
const CENTER_BOOST_SHARE = 0.15;

const SMARTCROP_OPTIONS = {
    imageOperations: { open: async pixels => pixels, getData: async pixels => pixels },
    scoreDownSample: CELL_EDGE_PX,
    step: 3,
    ruleOfThirds: false,
    boostWeight: 1,
    edgeWeight: -3,
};

function getCellColor({ data, width }, left, top) {
    const sum = { red: 0, green: 0, blue: 0 };
    for (let y = top; y < top + CELL_EDGE_PX; y++) {
        for (let x = left; x < left + CELL_EDGE_PX; x++) {
            const offset = (y * width + x) * CHANNEL_COUNT;
            sum.red += data[offset];
            sum.green += data[offset + 1];
            sum.blue += data[offset + 2];
        }
    }
    const pixelCount = CELL_EDGE_PX ** 2;
    return { red: sum.red / pixelCount, green: sum.green / pixelCount, blue: sum.blue / pixelCount };
}

function listCells(pixels) {
    const { width, height } = pixels;
    const cells = [];
    for (let y = 0; y + CELL_EDGE_PX <= height; y += CELL_EDGE_PX) {
        for (let x = 0; x + CELL_EDGE_PX <= width; x += CELL_EDGE_PX) {
            cells.push({
                rect: { x, y, width: CELL_EDGE_PX, height: CELL_EDGE_PX },
                color: getCellColor(pixels, x, y),
                isOnBorder: x === 0 || y === 0 || x + 2 * CELL_EDGE_PX > width || y + 2 * CELL_EDGE_PX > height,
                centrality: 1 - Math.hypot((x + CELL_EDGE_PX / 2) / width - 0.5, (y + CELL_EDGE_PX / 2) / height - 0.5),
            });
        }
    }
    return cells;
}

function getMinColorDistance({ red, green, blue }, otherColors) {
    return Math.min(...otherColors.map(other => Math.hypot(other.red - red, other.green - green, other.blue - blue)));
}

// Without a boost, smartcrop ranks texture above a plain subject. Colours that the border lacks are rarely background.
function listBoosts(pixels) {
    const cells = listCells(pixels);
    const borderColors = cells.filter(cell => cell.isOnBorder).map(cell => cell.color);
    const contrasts = cells.map(({ color, centrality }) => getMinColorDistance(color, borderColors) * centrality);
    const peakContrast = Math.max(MIN_PEAK_CONTRAST, ...contrasts);
    return cells.map(({ rect, centrality }, index) => ({
        ...rect,
        weight: (1 - CENTER_BOOST_SHARE) * (contrasts[index] / peakContrast) + CENTER_BOOST_SHARE * centrality ** 2,
    }));
}

/** Resolves with the square around a photo's subject, in fractions. `pixels` is RGBA, about SUBJECT_SAMPLE_EDGE_PX long. */
export async function findSubject(pixels) {
    const edgePx = SUBJECT_EDGE_RATIO * getShortEdge(pixels);
    const options = { ...SMARTCROP_OPTIONS, cropWidth: edgePx, cropHeight: edgePx, boost: listBoosts(pixels) };
    // Required here, so that the app does not evaluate this library at launch.
    const smartcrop = require('smartcrop');
    const { topCrop } = await smartcrop.crop(pixels, options);
    // smartcrop scores a cell at its top left corner. The vertical part of that offset is kept as headroom.
    const x = Math.min(topCrop.x + CELL_EDGE_PX / 2, pixels.width - edgePx);
    return {
        x: x / pixels.width,
        y: topCrop.y / pixels.height,
        width: edgePx / pixels.width,
        height: edgePx / pixels.height,
    };
}
