import { insetRect, listCorners } from '../geometry';
import { PAGE_SIZES, PRINT_DPI } from '../outputFormats';
import { BLEED_MM, MM_PER_INCH } from './printShop';

const POINTS_PER_INCH = 72;
const POINTS_PER_MM = POINTS_PER_INCH / MM_PER_INCH;
// The edges of the A sizes are not whole pixels at PRINT_DPI, and a printer may rescale a page that is slightly off.
const A_SERIES_POINTS_BY_PIXELS = {
    [PAGE_SIZES.a6.width]: 297.64,
    [PAGE_SIZES.a6.height]: 419.53,
    [PAGE_SIZES.a4.width]: 595.28,
    [PAGE_SIZES.a4.height]: 841.89,
    [PAGE_SIZES.a3.height]: 1190.55,
};
// Distances from the trim, in points. The marks start outside the bleed.
const CROP_MARK = { start: (BLEED_MM + 1) * POINTS_PER_MM, end: (BLEED_MM + 6) * POINTS_PER_MM, thickness: 0.25 };
const PRINT_SHOP_MARGIN_PT = (BLEED_MM + 7) * POINTS_PER_MM;

function convertToPoints(lengthPx) {
    return A_SERIES_POINTS_BY_PIXELS[lengthPx] ?? (lengthPx * POINTS_PER_INCH) / PRINT_DPI;
}

function listCropMarks(trimRect) {
    const { start, end, thickness } = CROP_MARK;
    return listCorners(trimRect).flatMap(({ x, y }) => {
        const signX = x === trimRect.x ? -1 : 1;
        const signY = y === trimRect.y ? -1 : 1;
        return [
            { start: { x: x + signX * start, y }, end: { x: x + signX * end, y }, thickness },
            { start: { x, y: y + signY * start }, end: { x, y: y + signY * end }, thickness },
        ];
    });
}

function markTrim(page, trimRect, color) {
    const bleedRect = insetRect(trimRect, -BLEED_MM * POINTS_PER_MM);
    page.setTrimBox(trimRect.x, trimRect.y, trimRect.width, trimRect.height);
    page.setBleedBox(bleedRect.x, bleedRect.y, bleedRect.width, bleedRect.height);
    listCropMarks(trimRect).forEach(line => page.drawLine({ ...line, color }));
}

/**
 * Returns a PDF with one page at PRINT_DPI for each JPEG file in `jpegPages`. When the images include `bleedPx` on each
 * side, a page also gets a margin with crop marks, a TrimBox and a BleedBox.
 */
export async function encodePdf(jpegPages, bleedPx = 0) {
    // Required here, so that the app does not evaluate this large library at launch.
    const { cmyk, PDFDocument } = require('@cantoo/pdf-lib');
    const document = await PDFDocument.create({ updateMetadata: false });
    const marginPt = bleedPx > 0 ? PRINT_SHOP_MARGIN_PT : 0;
    const registrationColor = cmyk(1, 1, 1, 1);

    for (const jpegBytes of jpegPages) {
        const image = await document.embedJpg(jpegBytes);
        const [width, height] = [image.width, image.height].map(lengthPx => convertToPoints(lengthPx - 2 * bleedPx));
        const trimRect = { x: marginPt, y: marginPt, width, height };
        const page = document.addPage([width + 2 * marginPt, height + 2 * marginPt]);
        page.drawImage(image, insetRect(trimRect, -convertToPoints(bleedPx)));
        if (bleedPx > 0) {
            markTrim(page, trimRect, registrationColor);
        }
    }
    return document.save();
}
