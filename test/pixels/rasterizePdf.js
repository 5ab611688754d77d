import { execFileSync } from 'node:child_process';

import { cropPixels } from './measurePixels';

const MAX_OUTPUT_BYTES = 100_000_000;
const PGM_HEADER_PATTERN = /^P5\s(\d+) (\d+)\s255\s/;

function rasterizePage(filePath, pageIndex, dpi) {
    const pageNumber = String(pageIndex + 1);
    const args = ['-gray', '-r', String(dpi), '-f', pageNumber, '-l', pageNumber, filePath];
    const pgm = execFileSync('pdftoppm', args, { maxBuffer: MAX_OUTPUT_BYTES });

    const [header, width, height] = PGM_HEADER_PATTERN.exec(pgm.toString('latin1', 0, 32));
    const data = new Uint8Array(4 * width * height).fill(255);
    pgm.subarray(header.length).forEach((level, index) => data.fill(level, 4 * index, 4 * index + 3));
    return { data, width: Number(width), height: Number(height) };
}

/** Renders a PDF page with Poppler, and returns the grey RGBA pixels of each of `rects`, in points from its top left. */
export function rasterizePdfRects(filePath, { pageIndex, rects, dpi }) {
    const pagePixels = rasterizePage(filePath, pageIndex, dpi);
    return rects.map(rect => {
        const [x, y, width, height] = [rect.x, rect.y, rect.width, rect.height].map(points => (points * dpi) / 72);
        return cropPixels(pagePixels, { x, y, width, height });
    });
}
