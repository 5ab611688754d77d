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

async function readPageText(page) {
    const { items } = await page.getTextContent();
    return items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
}

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, stopAtErrors: true, verbosity: VerbosityLevel.ERRORS }).promise;
const pdfPages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
const pages = await Promise.all(pdfPages.map(describePage));
const pageTexts = await Promise.all(pdfPages.map(readPageText));
console.log(JSON.stringify({ pages, pageTexts }));
await pdf.destroy();
