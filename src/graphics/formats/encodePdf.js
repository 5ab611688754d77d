import { PAGE_SIZES, PRINT_DPI } from '../outputFormats';

const POINTS_PER_INCH = 72;
// The edges of A4 are not whole pixels at PRINT_DPI, and a printer may rescale a page that is slightly off.
const A4_POINTS_BY_PIXELS = { [PAGE_SIZES.a4.width]: 595.28, [PAGE_SIZES.a4.height]: 841.89 };

function convertToPoints(lengthPx) {
    return A4_POINTS_BY_PIXELS[lengthPx] ?? (lengthPx * POINTS_PER_INCH) / PRINT_DPI;
}

/** Returns a PDF with one full-bleed page at PRINT_DPI for each JPEG file in `jpegPages`. */
export async function encodePdf(jpegPages) {
    // Required here, so that the app does not evaluate this large library at launch.
    const { PDFDocument } = require('@cantoo/pdf-lib');
    const document = await PDFDocument.create({ updateMetadata: false });
    for (const jpegBytes of jpegPages) {
        const image = await document.embedJpg(jpegBytes);
        const [width, height] = [image.width, image.height].map(convertToPoints);
        document.addPage([width, height]).drawImage(image, { x: 0, y: 0, width, height });
    }
    return document.save();
}
