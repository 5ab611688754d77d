import { createTicketPayload } from '~/tickets/payload';

import { launchBrowser } from '../../dev/scripts/lib/browser.mjs';
import { openGallery } from '../../dev/scripts/lib/galleryPage.mjs';
import { getMeanDifference } from '../pixels/measurePixels';
import { readPdf } from '../pixels/readPdf';
import { readQrCodeFile } from '../pixels/readQrCode';
import { drawScenePhoto } from './drawScenePhoto';

// These tests need full-size exports, which take a minute each on CanvasKit's CPU backend.

const CHAT_COMPRESSION = { longEdgePx: 1080, quality: 0.6 };
const PHONE_PREVIEW_EDGE_PX = 640;
const COMPARISON_SIZE = { width: 320, height: 240 };
// The mean difference per channel, out of 255, that paper grain finer than a preview pixel accounts for.
const PREVIEW_TOLERANCE = 3;

let browser;
let gallery;
let photo;

beforeAll(async () => {
    browser = await launchBrowser();
    gallery = await openGallery(browser);
    const photoBytes = await drawScenePhoto(browser);
    ({ photo } = await gallery.callGallery('importPhotoFile', new Uint8Array(photoBytes)));
}, 300_000);

afterAll(() => browser.close());

function exportSample(entry) {
    return gallery.callGallery('exportEntry', { entry, photos: [photo] });
}

async function decodeForComparison({ bytes }) {
    const data = await gallery.page.evaluate(
        async ({ fileBytes, width, height }) => {
            const resizeOptions = { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' };
            const context = new OffscreenCanvas(width, height).getContext('2d');
            context.drawImage(await createImageBitmap(new Blob([fileBytes]), resizeOptions), 0, 0);
            return context.getImageData(0, 0, width, height).data;
        },
        { fileBytes: new Uint8Array(bytes), ...COMPARISON_SIZE },
    );
    return { data, ...COMPARISON_SIZE };
}

// Runs in a page, on Chromium's own scaler and JPEG codec.
async function recompressPicture({ bytes, longEdgePx, quality }) {
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const scale = longEdgePx / Math.max(bitmap.width, bitmap.height);
    const [width, height] = [bitmap.width, bitmap.height].map(length => Math.round(length * scale));
    const context = new OffscreenCanvas(width, height).getContext('2d');

    context.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await jpeg.arrayBuffer());
}

test.each(['cinema', 'boardingPass', 'concert'])('a %s ticket scans at 1080 px and JPEG quality 60', async styleId => {
    const { bytes, params } = await exportSample({ toolId: 'photoTicket', params: { styleId } });

    const jpegBytes = await gallery.page.evaluate(recompressPicture, { bytes: new Uint8Array(bytes), ...CHAT_COMPRESSION });

    expect(await readQrCodeFile(jpegBytes)).toBe(createTicketPayload(params.identity));
});

test("a postcard's PDF has a front and a back of 6 × 4 inches at 300 dpi", async () => {
    const expectedPage = { widthPt: 432, heightPt: 288, images: [{ width: 1800, height: 1200 }] };

    const { bytes } = await exportSample({ toolId: 'postcard', outputFormat: 'pdf' });

    expect(readPdf(bytes).pages).toEqual([expectedPage, expectedPage]);
});

test.each(['photoSketch', 'photoPainting'])('a phone-sized preview of %s has the strokes of its export', async toolId => {
    const request = { entry: { toolId }, photos: [photo], maxEdgePx: PHONE_PREVIEW_EDGE_PX };

    const previewPixels = await decodeForComparison(await gallery.callGallery('previewEntry', request));
    const exportPixels = await decodeForComparison(await exportSample({ toolId }));

    expect(getMeanDifference(previewPixels, exportPixels)).toBeLessThan(PREVIEW_TOLERANCE);
});
