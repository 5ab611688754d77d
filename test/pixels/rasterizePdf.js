import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 100_000_000;
const PGM_HEADER_PATTERN = /^P5\s(\d+) (\d+)\s255\s/;

/** Renders `rect`, in points from the top left of a PDF page, with Poppler, and returns its grey RGBA pixels. */
export function rasterizePdfRect(filePath, { pageIndex, rect, dpi }) {
    const [x, y, W, H] = [rect.x, rect.y, rect.width, rect.height].map(points => Math.round((points * dpi) / 72));
    const options = { r: dpi, f: pageIndex + 1, l: pageIndex + 1, x, y, W, H };
    const args = Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
    const pgm = execFileSync('pdftoppm', ['-gray', ...args, filePath], { maxBuffer: MAX_OUTPUT_BYTES });

    const [header, width, height] = PGM_HEADER_PATTERN.exec(pgm.toString('latin1', 0, 32));
    const data = new Uint8Array(4 * width * height).fill(255);
    pgm.subarray(header.length).forEach((level, index) => data.fill(level, 4 * index, 4 * index + 3));
    return { data, width: Number(width), height: Number(height) };
}
