import { create as createQrSymbol } from 'qrcode';

import { createPaint } from './paint';
import { createPath } from './paths';

// ISO/IEC 18004 requires this light margin around the symbol.
const QUIET_ZONE_MODULE_COUNT = 4;

// Encoding evaluates eight masks, which is too slow to repeat on each frame of a drag.
let lastSymbol = { text: null };

function listDarkRuns(modules, row) {
    const bits = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    return [...bits.matchAll(/1+/g)].map(run => ({ x: run.index, y: row, width: run[0].length, height: 1 }));
}

function encodeSymbol(text) {
    if (lastSymbol.text !== text) {
        const { modules } = createQrSymbol(text, { errorCorrectionLevel: 'M' });
        const darkRuns = Array.from({ length: modules.size }, (_, row) => listDarkRuns(modules, row)).flat();
        lastSymbol = { text, moduleCount: modules.size, darkRuns };
    }
    return lastSymbol;
}

/** Draws the dark modules of the QR code of `text`. The square `rect` includes the quiet zone and must be light. */
export function drawQrCode(canvas, text, rect, paintOptions) {
    const { moduleCount, darkRuns } = encodeSymbol(text);
    const moduleSize = rect.width / (moduleCount + 2 * QUIET_ZONE_MODULE_COUNT);
    // One path, because separately anti-aliased rectangles leave seams.
    const path = createPath(builder => darkRuns.forEach(run => builder.addRect(run)));

    canvas.save();
    canvas.translate(rect.x, rect.y);
    canvas.scale(moduleSize, moduleSize);
    canvas.translate(QUIET_ZONE_MODULE_COUNT, QUIET_ZONE_MODULE_COUNT);
    canvas.drawPath(path, createPaint(paintOptions));
    canvas.restore();
}
