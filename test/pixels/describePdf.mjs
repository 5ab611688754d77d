// Reads a PDF from standard input and prints its pages as JSON, for readPdf.js.
import { buffer } from 'node:stream/consumers';
import { getDocument, OPS, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function describePage(page) {
    const [, , widthPt, heightPt] = page.view;
    const { fnArray, argsArray } = await page.getOperatorList();
    const images = argsArray
        .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
        .map(([, width, height]) => ({ width, height }));
    return { widthPt, heightPt, images };
}

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, stopAtErrors: true, verbosity: VerbosityLevel.ERRORS }).promise;
const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(describePage)),
);
console.log(JSON.stringify({ pages }));
await pdf.destroy();
