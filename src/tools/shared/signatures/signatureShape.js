import { insetRect } from '~/graphics/geometry';
import { parseSvgPath } from '~/graphics/paths';
import { runInResourceScope } from '~/graphics/resourceScope';
import { balanceTextRect } from '~/graphics/typography/balancedText';
import { drawText, layoutText } from '~/graphics/typography/text';

import { getOption } from '../getOption';
import { SIGNATURE_FONTS } from './signatureOptions';
import { getStrokeSvgPath, PAD_SIZE } from './strokes';

const TEXT_BOX = { x: 0, y: 0, width: 900, height: 900 };
const TEXT_STYLE = { fontSize: 110, lineHeight: 1.15, align: 'center' };
// Slanted letters reach this far past the measured ends of their line.
const TEXT_OVERHANG = 20;
// A dot or a tick is enlarged no more than a signature of this diagonal, or it would become a blot.
const MIN_DIAGONAL = PAD_SIZE.width / 4;

function createDrawnShape({ strokes }) {
    const svgPaths = strokes.map(getStrokeSvgPath);
    const { x, y, width, height } = runInResourceScope(() => parseSvgPath(svgPaths.join('')).getBounds());
    return {
        bounds: { x, y, width, height },
        drawShape: (canvas, paint) => svgPaths.forEach(svgPath => canvas.drawPath(parseSvgPath(svgPath), paint)),
    };
}

function createTypedShape({ signatureText, fontId }) {
    const text = signatureText.trim();
    const style = { ...TEXT_STYLE, fontFamily: getOption(SIGNATURE_FONTS, fontId).fontFamily };
    const textRect = runInResourceScope(() => balanceTextRect(text, TEXT_BOX, style));
    const { width, height } = runInResourceScope(() => layoutText(text, textRect, style));
    return {
        bounds: insetRect({ x: (TEXT_BOX.width - width) / 2, y: 0, width, height }, -TEXT_OVERHANG, 0),
        drawShape: (canvas, paint) => drawText(canvas, text, textRect, { ...style, paint }),
    };
}

/** Returns whether the chosen mode, drawn or typed, holds anything. */
export function hasSignature({ signatureMode, strokes, signatureText }) {
    return signatureMode === 'drawn' ? strokes.length > 0 : signatureText.trim() !== '';
}

/** Returns the signature's `bounds`, their `diagonal` and `drawShape(canvas, paint)`, in its own units. It must exist. */
export function createSignatureShape(params) {
    const shape = params.signatureMode === 'drawn' ? createDrawnShape(params) : createTypedShape(params);
    return { ...shape, diagonal: Math.max(MIN_DIAGONAL, Math.hypot(shape.bounds.width, shape.bounds.height)) };
}
