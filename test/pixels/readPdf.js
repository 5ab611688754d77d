import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Parses a PDF with PDF.js and returns `{ pages: [{ widthPt, heightPt, images: [{ width, height }] }], pageTexts }`. */
export function readPdf(bytes) {
    // PDF.js is an ES module that uses import.meta, which Jest cannot load, so it runs in a child process.
    const output = execFileSync(process.execPath, [path.join(__dirname, 'describePdf.mjs')], { input: bytes });
    return JSON.parse(output);
}
