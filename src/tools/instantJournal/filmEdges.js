import { PathOp } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '~/global/fonts';
import { createRandom } from '~/graphics/createRandom';
import { getRectCenter } from '~/graphics/geometry';
import { createPaint } from '~/graphics/paint';
import { combinePaths, createPath, createRectPath } from '~/graphics/paths';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';

/** Output pixels per millimetre of film. The measurements are those of 35 mm stock. */
export const PX_PER_MM = 56;

const HALF_FRAME_MARKING = 'A';
const STOCK_MARKING = 'DECKLE CHROME 400';
const HOLE_SIZE = { width: 1.98 * PX_PER_MM, height: 2.79 * PX_PER_MM };
const HOLE_CORNER_RADIUS_PX = 0.5 * PX_PER_MM;
const HOLE_PITCH_PX = 4.75 * PX_PER_MM;
// The edge print runs in the band between the holes and the edge, with one mark every four holes.
const BAND_HEIGHT_PX = 2 * PX_PER_MM;
const MARK_PITCH_PX = 4 * HOLE_PITCH_PX;
const CENTER_FRAME_NUMBER = 14;
const DATA_BAR_PROBABILITY = 0.55;
const BARCODE = { offset: 4.6 * PX_PER_MM, barCount: 31, barWidth: 0.4 * PX_PER_MM, trackHeight: 0.72 * PX_PER_MM };
const EDGE_PRINT_COLOR = '#E9A648';
const EDGE_TEXT_STYLE = { fontFamily: FONT_FAMILIES.condensed, fontSize: 74, letterSpacing: 9, color: EDGE_PRINT_COLOR };

// Returns the positions, `pitch` apart from the strip's centre, that cover its length. `index` is 0 at the centre.
function listRepeats(stripRect, pitch) {
    const sideCount = Math.ceil(stripRect.width / 2 / pitch);
    return Array.from({ length: 2 * sideCount + 1 }, (_, repeatIndex) => {
        const index = repeatIndex - sideCount;
        return { index, x: getRectCenter(stripRect).x + index * pitch };
    });
}

/** Creates the outline of a film strip with its two rows of sprocket holes. */
export function createStripPath(stripRect) {
    const rowTops = [stripRect.y + BAND_HEIGHT_PX, stripRect.y + stripRect.height - BAND_HEIGHT_PX - HOLE_SIZE.height];
    const holeRects = listRepeats(stripRect, HOLE_PITCH_PX).flatMap(({ x }) => rowTops.map(y => ({ x, y, ...HOLE_SIZE })));
    const holes = createPath(builder =>
        holeRects.forEach(rect => builder.addRRect({ rect, rx: HOLE_CORNER_RADIUS_PX, ry: HOLE_CORNER_RADIUS_PX })),
    );
    return combinePaths(createRectPath(stripRect), holes, PathOp.Difference);
}

// The upper track is a regular clock, and the lower track holds the data.
function createBarcodePath(left, bottom, seed) {
    const { barCount, barWidth: width, trackHeight: height } = BARCODE;
    const getRandom = createRandom(seed);
    return createPath(builder => {
        for (let barIndex = 0; barIndex < barCount; barIndex++) {
            const x = left + barIndex * width;
            if (barIndex % 2 === 0) {
                builder.addRect({ x, y: bottom - 2 * height, width, height });
            }
            if (getRandom() < DATA_BAR_PROBABILITY) {
                builder.addRect({ x, y: bottom - height, width, height });
            }
        }
    });
}

/** Draws the film's name, its frame numbers and their barcodes along both edges. */
export function drawEdgePrint(canvas, stripRect) {
    const bottom = stripRect.y + stripRect.height;
    const barcodePaint = createPaint({ color: EDGE_PRINT_COLOR, opacity: 0.7, blurSigma: 1.5 });

    for (const { index, x } of listRepeats(stripRect, MARK_PITCH_PX)) {
        const frameNumber = CENTER_FRAME_NUMBER + Math.floor(index / 2);
        const isHalfFrame = index % 2 !== 0;
        const textBox = { x, width: MARK_PITCH_PX, height: BAND_HEIGHT_PX, ...EDGE_TEXT_STYLE };
        drawTextBoxes(canvas, [
            { ...textBox, y: stripRect.y, text: isHalfFrame ? STOCK_MARKING : `${frameNumber}` },
            {
                ...textBox,
                y: bottom - BAND_HEIGHT_PX,
                text: isHalfFrame ? `${frameNumber}${HALF_FRAME_MARKING}` : `${frameNumber}`,
            },
        ]);
        canvas.drawPath(createBarcodePath(x + BARCODE.offset, bottom, index), barcodePaint);
    }
}
