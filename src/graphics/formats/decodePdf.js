/** Returns the `{ jpegBytes, width, height }` of each page of a PDF that encodePdf wrote. Sizes are in points. */
export async function decodePdf(pdfBytes) {
    // Required here, so that the app does not evaluate this large library at launch.
    const { PDFDocument } = require('@cantoo/pdf-lib');
    const document = await PDFDocument.load(pdfBytes, { updateMetadata: false });

    return document.getPages().map(page => {
        const [imageReference] = page.node.normalizedEntries().XObject.values();
        const { width, height } = page.getBleedBox();
        return { jpegBytes: document.context.lookup(imageReference).getContents(), width, height };
    });
}
