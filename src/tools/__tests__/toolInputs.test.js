import { getOutputSize } from '~/graphics/artwork';

import { listToolStyles, loadToolSample } from '../../../test/editor/toolSamples';
import { listDrawnTexts } from '../../../test/pixels/listDrawnTexts';
import { getMeanDifference } from '../../../test/pixels/measurePixels';
import { createSolidPhoto } from '../../../test/pixels/photoFactories';
import { createTestArtwork, renderPixels } from '../../../test/pixels/renderPixels';
import { TOOLS } from '../registry';

const RENDER_EDGE_PX = 24;
const PHOTO_SIZES = [
    { width: 1, height: 1 },
    { width: 24, height: 4 },
];
const WIDE_GRAPHEMES = ['W', 'ß', '夏', '👨‍👩‍👧‍👦'];
const ZERO_WIDTH_SPACE = '\u200b';
// Skia rounds the height of each line to whole pixels.
const MAX_BOX_FILL_RATIO = 1.02;
// The font size as a fraction of the artwork's long edge.
const MIN_FONT_SIZE_RATIO = 0.004;
const TEXT_TOOLS = TOOLS.filter(tool => tool.textFields);

// The final digit distinguishes the fields, so that one field's text cannot match inside another's.
function createWideText(graphemeCount, fieldIndex) {
    const graphemes = Array.from({ length: graphemeCount - 1 }, (_, index) => WIDE_GRAPHEMES[index % WIDE_GRAPHEMES.length]);
    return graphemes.join('') + fieldIndex;
}

describe.each(listToolStyles(TOOLS))('$tool.id in style $styleId', ({ tool, styleId }) => {
    // On a photo this small, any mosaic region would cover all of it.
    const params = { ...loadToolSample(tool).params, styleId, regions: [] };

    function renderSolidPhoto(size, color) {
        const photos = Array(Math.max(1, tool.photoCount.min)).fill(createSolidPhoto({ ...size, color }));
        return renderPixels(tool, { photos, params, maxEdgePx: RENDER_EDGE_PX });
    }

    test.each(PHOTO_SIZES)('draws a one-colour photo of $width × $height px', size => {
        expect(getMeanDifference(renderSolidPhoto(size, '#102060'), renderSolidPhoto(size, '#F0D090'))).toBeGreaterThan(1);
    });
});

describe.each(listToolStyles(TEXT_TOOLS))('$tool.id text in style $styleId', ({ tool, styleId }) => {
    const sample = loadToolSample(tool);
    const fields = Object.entries(tool.textFields).map(([name, { maxLength }], index) => ({
        name,
        wideText: createWideText(maxLength, index),
    }));

    function createArtwork(getText) {
        const texts = Object.fromEntries(fields.map(field => [field.name, getText(field)]));
        return createTestArtwork(tool, {
            photos: sample.photos,
            params: { ...sample.params, ...texts, styleId, signatureMode: 'typed' },
        });
    }

    function renderArtwork(artwork) {
        return renderPixels(tool, { ...artwork, animationProgress: 0, maxEdgePx: RENDER_EDGE_PX });
    }

    test('draws whitespace as no text', () => {
        expect(renderArtwork(createArtwork(() => ' \n\u3000\t'))).toEqual(renderArtwork(createArtwork(() => '')));
    });

    test('accepts text without width', () => {
        expect(() => renderArtwork(createArtwork(() => ZERO_WIDTH_SPACE))).not.toThrow();
    });

    describe('at the maximum length of wide characters', () => {
        const artwork = createArtwork(field => field.wideText);
        let drawnTexts;

        beforeAll(() => {
            drawnTexts = listDrawnTexts(() => renderArtwork(artwork));
        });

        test.each(fields)('draws all of $name legibly inside its box', ({ wideText }) => {
            const { width, height } = getOutputSize(artwork);

            const drawnText = drawnTexts.find(({ text }) => text.toUpperCase().includes(wideText.toUpperCase()));

            expect(drawnText?.boxFillRatio).toBeLessThan(MAX_BOX_FILL_RATIO);
            expect(drawnText.fontSize / Math.max(width, height)).toBeGreaterThan(MIN_FONT_SIZE_RATIO);
        });
    });
});
