import { drawPage, getOutputSize, getPageCount } from '~/graphics/artwork';
import { drawScaled } from '~/graphics/canvasState';
import { BLEED_PX, SAFE_MARGIN_PX } from '~/graphics/formats/printShop';
import { createRect, insetRect, offsetRect, scaleSize } from '~/graphics/geometry';
import * as textModule from '~/graphics/typography/text';

import { loadToolSample } from '../../../test/editor/toolSamples';
import { findChangedBounds } from '../../../test/pixels/findChangedBounds';
import { cropPixels, getMeanDifference, getPixel } from '../../../test/pixels/measurePixels';
import { createTestArtwork, drawPixels } from '../../../test/pixels/renderPixels';
import { TOOLS } from '../registry';

jest.mock('~/graphics/noise', () => require('../../../test/pixels/sawtoothNoise'));

const BLEED_SAMPLE_COUNT = 2;
const SCALE = BLEED_SAMPLE_COUNT / BLEED_PX;
const MAX_PAGE_COUNT = 2;
const MIN_PRINTED_ALPHA = 240;
// The watermark of Lab Print is a pattern of its paper, and runs off the edges.
const PATTERN_TEXTS = ['Deckle', 'PHOTO PAPER'];

function hideText() {
    const { drawText, layoutText } = textModule;
    jest.spyOn(textModule, 'drawText').mockImplementation((canvas, text, ...args) =>
        PATTERN_TEXTS.includes(text) ? drawText(canvas, text, ...args) : layoutText(text, ...args),
    );
}

function listPages(tool) {
    const sample = loadToolSample(tool);
    return (tool.styles ?? [{ id: 'default' }]).flatMap(({ id: styleId }) => {
        const artwork = createTestArtwork(tool, { ...sample, params: { ...sample.params, styleId }, outputFormat: 'pdf' });
        const length = Math.min(MAX_PAGE_COUNT, getPageCount(artwork));
        return Array.from({ length }, (_, pageIndex) => ({ toolId: tool.id, styleId, artwork, pageIndex }));
    });
}

const PAGES = TOOLS.filter(tool => tool.outputFormats.includes('pdf')).flatMap(listPages);

describe.each(PAGES)('PDF page $pageIndex of $toolId in style $styleId', ({ artwork, pageIndex }) => {
    const outputSize = getOutputSize(artwork, pageIndex);
    const trimRect = offsetRect(createRect(scaleSize(outputSize, SCALE)), BLEED_SAMPLE_COUNT);
    let printShopPixels;

    // The surface stays transparent wherever the tool draws nothing.
    function renderPrintedPage(isPrintShop) {
        const printedArtwork = { ...artwork, params: { ...artwork.params, isPrintShop } };
        return drawPixels(insetRect(trimRect, -BLEED_SAMPLE_COUNT), canvas =>
            drawScaled(canvas, outputSize, trimRect, () => drawPage(canvas, printedArtwork, { pageIndex })),
        );
    }

    beforeAll(() => {
        printShopPixels = renderPrintedPage(true);
    });

    afterEach(() => jest.restoreAllMocks());

    test('prints in the bleed wherever it prints at the trim', () => {
        const isPrinted = (x, y) => getPixel(printShopPixels, x, y)[3] > MIN_PRINTED_ALPHA;
        const clampToTrim = (value, length) =>
            Math.min(Math.max(value, BLEED_SAMPLE_COUNT), BLEED_SAMPLE_COUNT + length - 1);
        const { width, height } = printShopPixels;
        const points = Array.from({ length: width * height }, (_, index) => [index % width, Math.floor(index / width)]);

        const gaps = points.filter(
            ([x, y]) => isPrinted(clampToTrim(x, trimRect.width), clampToTrim(y, trimRect.height)) && !isPrinted(x, y),
        );

        expect(gaps).toEqual([]);
    });

    test('is the ordinary page once trimmed', () => {
        const expectedPixels = cropPixels(renderPrintedPage(false), trimRect);

        expect(getMeanDifference(cropPixels(printShopPixels, trimRect), expectedPixels)).toBeLessThan(0.5);
    });

    test('has no text in the safe margin', () => {
        hideText();
        const safeRect = insetRect(trimRect, Math.floor(SAFE_MARGIN_PX * SCALE));

        const { x, y, width, height } = findChangedBounds(printShopPixels, renderPrintedPage(true)) ?? safeRect;

        expect(Math.min(x, y)).toBeGreaterThanOrEqual(safeRect.x);
        expect(x + width).toBeLessThanOrEqual(safeRect.x + safeRect.width);
        expect(y + height).toBeLessThanOrEqual(safeRect.y + safeRect.height);
    });
});
